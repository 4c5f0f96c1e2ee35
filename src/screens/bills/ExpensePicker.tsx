import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { AppText } from '../../components/primitives/AppText';
import { EmptyState } from '../../components/primitives/EmptyState';
import { ListRow } from '../../components/primitives/ListRow';
import { PagedListCard } from '../../components/primitives/PagedListCard';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useLinkableExpenses } from '../../hooks/bills/useLinkableExpenses';
import { useDescribeEntry } from '../../hooks/entry/useDescribeEntry';
import type { Entry } from '../../modules/records/types';

interface ExpensePickerProps {
  /** Expenses of this amount are listed first. */
  amountMinor: number;
  onPick: (expenseId: string) => void;
}

const GROUP_NAMES = ['sameAmount', 'otherExpenses'] as const;

export function ExpensePicker({ amountMinor, onPick }: ExpensePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useNumberFormatter();
  const { formatRelativeDate } = useDateFormatter();
  const describeEntry = useDescribeEntry();
  const groups = useLinkableExpenses(amountMinor);
  const groupNames = GROUP_NAMES.filter(name => groups[name].length > 0);

  function renderExpense(expense: Entry): ReactElement {
    return (
      <ListRow
        key={expense.id}
        {...describeEntry(expense)}
        subtitle={[formatRelativeDate(expense.date), expense.note].filter(Boolean).join(' · ')}
        subtitleLineCount={1}
        value={formatMoney(expense.amountMinor)}
        onPress={() => onPick(expense.id)}
      />
    );
  }

  if (groupNames.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('bills.payment.noExpensesTitle')}
        message={t('bills.payment.noExpensesMessage')}
      />
    );
  }
  return (
    <>
      <AppText variant="detail" color="foregroundSecondary">
        {t('bills.payment.linkHint')}
      </AppText>
      {groupNames.map(name => (
        <Fragment key={name}>
          <SectionHeader variant="overline" title={t(`bills.payment.${name}`)} />
          <PagedListCard items={groups[name]} renderRow={renderExpense} />
        </Fragment>
      ))}
    </>
  );
}
