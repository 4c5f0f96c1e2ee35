import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';
import { ScrollScreen } from './ScrollScreen';
import { StackHeader } from './StackHeader';

/** Replaces a screen whose record a sync has removed. */
export function MissingRecordScreen(text: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title={null} />}>
      <EmptyState icon="sync-outline" {...text}>
        <Button variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
