import { toLocalDate } from '../../modules/dates/days';
import type { DatePickerProps } from '../interfaces/device';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The native pickers compare instants, so the range covers its first and last days in full. */
export function toPickerDates({
  value,
  minimumDate,
  maximumDate,
}: Pick<DatePickerProps, keyof PickerDates>): PickerDates {
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate, 0) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate, 23) : undefined,
  };
}
