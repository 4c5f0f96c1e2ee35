import {
  addDays,
  countDaysBetween,
  getWeekday,
  getWindowStart,
  toIsoDate,
  toLocalDate,
} from '../../../src/modules/dates/days';
import {
  addMonths,
  countDaysInMonth,
  getDateInMonth,
  listMonths,
} from '../../../src/modules/dates/months';
import { restoreTimeZone, setTimeZone } from '../../support/setTimeZone';

// The offsets are those of `getTimezoneOffset` in January and July 2018, when Brazil still had DST.
describe.each([
  ['America/Sao_Paulo', 120, 180, '2018-07-01'],
  ['America/New_York', 300, 240, '2018-07-01'],
  ['Asia/Kolkata', -330, -330, '2018-07-02'],
  ['Pacific/Kiritimati', -840, -840, '2018-07-02'],
])('dates in %s', (timeZone, januaryOffset, julyOffset, expectedLocalDate) => {
  const dates = Array.from({ length: 365 }, (_, index) => addDays('2018-01-01', index));

  beforeAll(() => setTimeZone(timeZone));
  afterAll(restoreTimeZone);

  it('runs in that time zone', () => {
    expect(new Date(2018, 0, 15).getTimezoneOffset()).toBe(januaryOffset);
    expect(new Date(2018, 6, 15).getTimezoneOffset()).toBe(julyOffset);
  });

  it('takes the local date of an instant', () => {
    expect(toIsoDate(new Date('2018-07-02T01:00:00Z'))).toBe(expectedLocalDate);
  });

  it.each([0, 9, 20, 23])('round-trips every date of a year at hour %d', hour => {
    expect(dates.map(date => toIsoDate(toLocalDate(date, hour)))).toEqual(dates);
  });

  it('keeps the hour on the days that DST changes', () => {
    expect(new Set(dates.map(date => toLocalDate(date, 9).getHours()))).toEqual(new Set([9]));
  });

  it.each([
    ['2018-03-10', 2, '2018-03-12'],
    ['2018-11-03', 2, '2018-11-05'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-02-28', 1, '2027-03-01'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('counts from %s by %d days to %s', (startDate, dayCount, endDate) => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });

  it('gives the weekday', () => {
    expect(getWeekday('2027-01-10')).toBe(0);
  });

  it('gives the length of a month', () => {
    const months = ['2027-02', '2028-02', '2100-02', '2027-04', '2027-12'];
    expect(months.map(countDaysInMonth)).toEqual([28, 29, 28, 30, 31]);
  });
});

describe('date ranges', () => {
  it('includes today in the last 30 days', () => {
    expect(getWindowStart('2026-03-30', 30)).toBe('2026-03-01');
  });

  it('adds months across a year', () => {
    expect([addMonths('2026-12', 1), addMonths('2026-01', -13)]).toEqual(['2027-01', '2024-12']);
  });

  it('lists months in ascending order', () => {
    expect(listMonths('2027-01', 3)).toEqual(['2026-11', '2026-12', '2027-01']);
  });

  it('clamps a day to the month', () => {
    expect(getDateInMonth('2028-02', 31)).toBe('2028-02-29');
  });
});
