import { createDemoRecords } from '../../dev/demo/createDemoRecords';
import { listUnpaidOccurrences } from '../../src/modules/bills/occurrences';
import { addDays } from '../../src/modules/dates/days';
import { calculateEmergencyFund } from '../../src/modules/figures/emergencyFund';
import { calculateRunway } from '../../src/modules/figures/runway';
import { calculateSafeToSpend } from '../../src/modules/figures/safeToSpend';
import { calculateSustainableSalary } from '../../src/modules/forecast/sustainableSalary';
import { listOutstandingPayments } from '../../src/modules/ledger/expectedPayments';
import { createTestStore } from '../support/createTestStore';

// A tax deadline, a rent day, and days five before a 31st and before a leap day.
const DATES = ['2027-01-15', '2027-03-01', '2027-03-26', '2028-02-24'];

describe.each([
  ['free', 2],
  ['premium', 3],
])('the %s profile', (profile, expectedStreamCount) => {
  describe.each(DATES)('on %s', today => {
    let ledger;

    beforeAll(() => {
      const { store } = createTestStore();
      store.commit(createDemoRecords(profile, today).writes);
      ledger = store.getLedger();
    });

    test(`it has ${expectedStreamCount} active streams`, () => {
      expect(ledger.streams.filter(({ isArchived }) => !isArchived)).toHaveLength(
        expectedStreamCount,
      );
    });

    test('the runway is 30 to 60 days', () => {
      const { runway } = calculateRunway(
        ledger,
        today,
        calculateSafeToSpend(ledger, today).safeToSpend,
      );
      expect(runway.result).toBeGreaterThanOrEqual(30);
      expect(runway.result).toBeLessThanOrEqual(60);
    });

    test('the emergency fund is about 60% full', () => {
      expect(calculateEmergencyFund(ledger, today).progress.result / 10_000).toBeCloseTo(0.6, 1);
    });

    test('no bill is overdue and one is due in five days', () => {
      const dueDates = listUnpaidOccurrences(ledger, addDays(today, 5)).map(bill => bill.dueDate);
      expect(dueDates[0] > today).toBe(true);
      expect(dueDates).toContain(addDays(today, 5));
    });

    test('one expected payment is late', () => {
      expect(listOutstandingPayments(ledger, today).filter(({ isLate }) => isLate)).toHaveLength(1);
    });
  });

  test('the same date gives the same records', () => {
    expect(createDemoRecords(profile, DATES[0])).toEqual(createDemoRecords(profile, DATES[0]));
  });
});

test.each(DATES)(
  'on %s a lean stretch limits the sustainable salary of the premium profile',
  today => {
    const { store } = createTestStore();
    store.commit(createDemoRecords('premium', today).writes);
    const ledger = store.getLedger();

    const { salary, mean } = calculateSustainableSalary(
      ledger,
      today,
      calculateSafeToSpend(ledger, today).safeToSpend,
    );

    expect(salary.result).toBeLessThan(mean.result * 0.9);
  },
);
