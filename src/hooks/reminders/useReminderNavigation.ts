import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { listUnpaidOccurrences } from '../../modules/bills/occurrences';
import { getMonth } from '../../modules/dates/months';
import type { Ledger } from '../../modules/ledger/types';
import { parseReminderId, type ReminderSubject } from '../../modules/reminders/reminderIds';
import type { StackRoutes } from '../../navigation/routes';
import { useAccount } from '../account/useAccount';
import { useServices } from '../app/useServices';
import { dismissOverlays } from '../overlays/useOverlayQueue';

/** Returning to the tabs closes the screens above them; a form with unsaved input asks first. */
function createTabAction(params: StackRoutes['Tabs']): NavigationAction {
  return CommonActions.navigate('Tabs', params, { pop: true });
}

function createReminderAction(ledger: Ledger, subject: ReminderSubject): NavigationAction {
  if (subject.type === 'recap')
    return createTabAction({ screen: 'Calendar', params: { date: subject.date } });

  const params: StackRoutes['BillPayment'] = {
    billId: subject.billId,
    month: getMonth(subject.date),
  };
  const isUnpaid = listUnpaidOccurrences(ledger, subject.date).some(
    ({ bill, month }) => bill.id === params.billId && month === params.month,
  );
  return isUnpaid
    ? StackActions.push('BillPayment', params)
    : createTabAction({ screen: 'Activity', params: { segment: 'bills' } });
}

/** Opens the bill or the day of a tapped reminder. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const { store } = useAccount();

  useEffect(
    () =>
      notifier.onPress(id => {
        const subject = parseReminderId(id);
        if (!subject) return;
        dismissOverlays();
        navigation.dispatch(createReminderAction(store.getLedger(), subject));
      }),
    [notifier, navigation, store],
  );
}
