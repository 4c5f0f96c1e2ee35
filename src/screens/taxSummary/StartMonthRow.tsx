import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/forms/ChipField';
import { Chip } from '../../components/primitives/Chip';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { Sheet } from '../../components/primitives/Sheet';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { listMonths } from '../../modules/dates/months';
import type { IsoMonth } from '../../modules/dates/types';
import { MONTHS_PER_TAX_YEAR } from '../../modules/reports/taxYear';

interface StartMonthRowProps {
  startMonth: IsoMonth;
  onSave: (month: IsoMonth) => void;
}

export function StartMonthRow({ startMonth, onSave }: StartMonthRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const calendarMonths = listMonths(`${startMonth.slice(0, 4)}-12`, MONTHS_PER_TAX_YEAR);

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('taxSummary.startMonth.row')}
          value={formatMonth(startMonth)}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title={t('taxSummary.startMonth.title')} onDismiss={() => setIsOpen(false)}>
          <ChipField label={t('taxSummary.startMonth.row')} hint={t('taxSummary.startMonth.hint')}>
            {calendarMonths.map(month => (
              <Chip
                key={month}
                label={formatMonth(month)}
                isSelected={month === startMonth}
                onPress={() => {
                  setIsOpen(false);
                  onSave(month);
                }}
              />
            ))}
          </ChipField>
        </Sheet>
      )}
    </>
  );
}
