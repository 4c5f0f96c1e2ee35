import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import type { TextFieldBinding } from '../../hooks/forms/useTextField';
import { AppText } from '../primitives/AppText';
import { SegmentedControl } from '../primitives/SegmentedControl';
import { Field } from './Field';
import { TextField } from './TextField';

interface PercentFieldProps extends TextFieldBinding {
  label: string;
  presetsBps: readonly number[];
}

const CUSTOM = 'custom';

/** A percentage as field text, chosen from presets or typed. */
export function PercentField({ label, presetsBps, ...binding }: PercentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatHundredths, formatPercent } = useNumberFormatter();
  const presets = presetsBps.map(rateBps => ({
    value: formatHundredths(rateBps),
    label: formatPercent(rateBps),
  }));
  const [tappedSegment, setTappedSegment] = useState<string | null>(null);
  const [initialSegment] = useState(
    () => presets.find(({ value }) => value === binding.value)?.value ?? CUSTOM,
  );
  const segment = tappedSegment ?? initialSegment;

  function selectSegment(value: string): void {
    setTappedSegment(value);
    if (value !== CUSTOM) binding.onChangeText(value);
  }

  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        segments={[...presets, { value: CUSTOM, label: t('moneyFields.custom') }]}
        value={segment}
        onChange={selectSegment}
      />
      {segment === CUSTOM && (
        <TextField
          label={t('moneyFields.customPercent', { label })}
          isLabelHidden
          autoFocus={tappedSegment === CUSTOM}
          selectTextOnFocus
          inputMode="decimal"
          trailing={<AppText color="foregroundMuted">%</AppText>}
          {...binding}
        />
      )}
    </Field>
  );
}
