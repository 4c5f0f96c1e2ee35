import { saveAdjustment } from '../../src/modules/actions/adjustments';
import { saveBill } from '../../src/modules/actions/bills';
import { saveCategory } from '../../src/modules/actions/records';
import { addDays } from '../../src/modules/dates/days';
import type { RecordWrite } from '../../src/modules/records/types';
import type { DemoEvent, PlanContext } from './events';
import { planEntry } from './planEntries';

const ARCHIVED_STREAM: RecordWrite = {
  collection: 'streams',
  id: 'market',
  fields: {
    name: 'Weekend market',
    icon: 'people',
    hourlyRateMinor: null,
    taxRateBps: null,
    isArchived: true,
  },
};

/** An archived stream, a custom category, a one-off bill and a transfer into the emergency fund. */
export function planOneOffs({ startDate, today }: PlanContext): DemoEvent[] {
  const transferDate = addDays(today, -27);
  return [
    {
      date: startDate,
      buildWrites: ledger => [
        ARCHIVED_STREAM,
        ...saveCategory({ id: 'pets', name: 'Pets', icon: 'paw', color: 'orange' }),
        ...saveBill(ledger, {
          id: 'vet',
          name: 'Vet check-up',
          amountMinor: 14_000,
          dueDate: addDays(today, 17),
          repeat: 'none',
          categoryId: 'pets',
        }),
      ],
    },
    planEntry({
      id: 'market-stall',
      type: 'payment',
      date: addDays(today, -80),
      amountMinor: 24_000,
      note: 'Last stall of the season',
      streamId: ARCHIVED_STREAM.id,
    }),
    planEntry({
      id: 'cat-food',
      type: 'expense',
      date: addDays(today, -8),
      amountMinor: 3_450,
      note: 'Cat food',
      categoryId: 'pets',
    }),
    {
      date: transferDate,
      buildWrites: () =>
        saveAdjustment({
          id: 'top-up',
          target: 'emergency',
          amountMinor: 10_000,
          date: transferDate,
        }),
    },
  ];
}
