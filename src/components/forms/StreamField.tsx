import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../hooks/account/useAccount';
import { usePlanLimits } from '../../hooks/account/usePlan';
import { useCreatedRecord } from '../../hooks/forms/useCreatedRecord';
import { useAddStream } from '../../hooks/streams/useAddStream';
import { Chip } from '../primitives/Chip';
import { ChipField } from './ChipField';

interface StreamFieldProps {
  value: string | null;
  onChange: (streamId: string | null) => void;
}

/** Chooses a stream or none, or creates one. The initial stream stays available even if archived or read-only. */
export function StreamField({ value, onChange }: StreamFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const limits = usePlanLimits();
  const streams = useAccountState(({ ledger }) => ledger.streams);
  const addStream = useAddStream(useCreatedRecord(streams, onChange));
  const [initialId] = useState(value);

  function openPaywall(): void {
    navigation.navigate('Paywall', { reason: 'streams' });
  }

  return (
    <ChipField label={t('entry.stream')}>
      {streams
        .filter(({ id, isArchived }) => !isArchived || id === initialId)
        .map(({ id, name }) =>
          id !== initialId && limits.isStreamReadOnly(streams, id) ? (
            <Chip key={id} label={name} icon="lock-closed" onPress={openPaywall} />
          ) : (
            <Chip
              key={id}
              label={name}
              isSelected={id === value}
              onPress={() => onChange(id === value ? null : id)}
            />
          ),
        )}
      <Chip label={t('entry.newStream')} icon="add" iconColor="brandText" onPress={addStream} />
    </ChipField>
  );
}
