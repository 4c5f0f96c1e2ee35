import { useState, type ReactElement } from 'react';
import { TextField } from '../../src/components/forms/TextField';
import { Button } from '../../src/components/primitives/Button';
import { Dialog } from '../../src/components/primitives/Dialog';
import { dateSchema } from '../../src/modules/records/fields';
import type { DatePickerProps } from '../../src/platform/interfaces/device';

/** Stands in for the system date picker with a text field that enforces the same range. */
export function FakeDatePicker({
  value,
  minimumDate = '1900-01-01',
  maximumDate = '2100-12-31',
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const isValid = dateSchema.safeParse(text).success && text >= minimumDate && text <= maximumDate;
  return (
    <Dialog title="System date picker" onDismiss={onDismiss}>
      <TextField
        label="YYYY-MM-DD"
        value={text}
        onChangeText={setText}
        hint={`${minimumDate} to ${maximumDate}`}
      />
      <Button label="Set date" isDisabled={!isValid} onPress={() => onSelect(text)} />
    </Dialog>
  );
}
