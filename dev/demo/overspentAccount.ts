import { saveBill } from '../../src/modules/actions/bills';
import { setEmergencyGoal } from '../../src/modules/actions/settings';
import { addDays } from '../../src/modules/dates/days';
import type { IsoDate } from '../../src/modules/dates/types';
import type { AccountStore } from '../../src/store/account/types';
import { createDemoRecords } from './createDemoRecords';

/** The premium demo account without its goal, with an archived stream and an overdue bill that it cannot pay. */
export function fillOverspentAccount(store: AccountStore, today: IsoDate): void {
  store.commit(createDemoRecords('premium', today).writes);
  const ledger = store.getLedger();

  store.commit([
    ...setEmergencyGoal(ledger, { adjustmentId: 'goal-removal', goalMinor: null, today }),
    ...saveBill(ledger, {
      id: 'roof',
      name: 'Roof repair',
      amountMinor: 12_400_00,
      categoryId: 'housing',
      dueDate: addDays(today, -3),
      repeat: 'none',
    }),
    {
      collection: 'streams',
      id: 'camp',
      fields: {
        name: 'Summer camp',
        icon: 'school',
        hourlyRateMinor: null,
        taxRateBps: null,
        isArchived: true,
      },
    },
  ]);
}
