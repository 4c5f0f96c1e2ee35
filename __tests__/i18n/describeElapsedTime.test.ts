import { createI18n } from '../../src/i18n/createI18n';
import { describeElapsedTime } from '../../src/i18n/describeElapsedTime';

test.each([
  [-3_600_000, 'just now'],
  [59_999, 'just now'],
  [60_000, '1 minute ago'],
  [3_599_999, '59 minutes ago'],
  [7_200_000, '2 hours ago'],
  [86_400_000, '1 day ago'],
])('%d ms reads "%s"', (elapsedMs, expected) => {
  expect(describeElapsedTime(elapsedMs, createI18n('en').t)).toBe(expected);
});
