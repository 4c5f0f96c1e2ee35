import { useTranslation } from 'react-i18next';
import type { Period, Term, Unit } from '../../modules/breakdown/types';
import { useDateFormatter } from '../app/useDateFormatter';
import { useNumberFormatter } from '../app/useNumberFormatter';

interface TermFormatter {
  /** A null `value` reads as a dash. */
  formatQuantity(value: number | null, unit: Unit): string;
  /** The value with its operator. The first term shows no plus sign. */
  formatOperand(term: Term, isFirst: boolean): string;
  /** The term's rate, source counts and dates. */
  formatCaption(term: Term): string;
}

/** A caption stays short: the term's own breakdown counts the other kinds of record. */
const MAX_SOURCE_KIND_COUNT = 2;

export function useTermFormatter(): TermFormatter {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useNumberFormatter();
  const { formatDate, formatMonth } = useDateFormatter();

  function formatQuantity(value: number | null, unit: Unit): string {
    if (value === null) return '—';
    if (unit === 'money') return formatMoney(value);
    return unit === 'rate' ? formatPercent(value) : t(`common.${unit}`, { count: value });
  }

  function formatRange(start: string, end: string): string {
    return start === end ? start : t('breakdown.periods.range', { start, end });
  }

  function formatPeriod(period: Period): string {
    switch (period.kind) {
      case 'dates':
        return formatRange(
          formatDate(period.startDate, 'short'),
          formatDate(period.endDate, 'short'),
        );
      case 'months':
        return formatRange(
          formatMonth(period.startMonth, 'shortWithYear'),
          formatMonth(period.endMonth, 'shortWithYear'),
        );
      default:
        return t(`breakdown.periods.${period.kind}`, { date: formatDate(period.date) });
    }
  }

  return {
    formatQuantity,
    formatOperand({ operator, value, unit }, isFirst) {
      const quantity = formatQuantity(value, unit);
      if (operator === 'multiply') return `× ${quantity}`;
      if (operator === 'divide') return `÷ ${quantity}`;
      if (value === 0) return quantity;
      if (operator === 'subtract') return value < 0 ? `− (${quantity})` : `−${quantity}`;
      return isFirst || value < 0 ? quantity : `+${quantity}`;
    },
    formatCaption({ rateBps, sources = [], period }) {
      const sourceText = sources
        .slice(0, MAX_SOURCE_KIND_COUNT)
        .map(({ kind, count }) => t(`breakdown.sources.${kind}`, { count }))
        .join(', ');
      const rateText = rateBps === undefined ? '' : formatPercent(rateBps);
      const periodText = period ? formatPeriod(period) : '';
      return [rateText, sourceText, periodText].filter(Boolean).join(' · ');
    },
  };
}
