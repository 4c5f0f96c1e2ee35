import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/primitives/Notice';
import { useAccountState } from '../../hooks/account/useAccount';
import { usePlanLimits } from '../../hooks/account/usePlan';
import type { IsoDate } from '../../modules/dates/types';
import type { Entry } from '../../modules/records/types';

export function EntryNotices({
  date,
  stored,
}: {
  date: IsoDate;
  stored: Entry | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const limits = usePlanLimits();
  const bill = useAccountState(({ ledger }) =>
    ledger.bills.find(({ id }) => id === stored?.billId),
  );
  return (
    <>
      {limits.isDateHidden(date) && (
        <Notice icon="lock-closed-outline" message={t('entry.hiddenNotice')} />
      )}
      {bill && (
        <Notice icon="receipt-outline" message={t('entry.billNotice', { name: bill.name })} />
      )}
    </>
  );
}
