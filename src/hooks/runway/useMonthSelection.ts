import { useState } from 'react';
import type { IsoMonth } from '../../modules/dates/types';
import { useDateFormatter } from '../app/useDateFormatter';

interface MonthSelection<Item> {
  selected: Item;
  chartProps: {
    selectedIndex: number;
    onSelect(index: number): void;
    formatColumnLabel(index: number): string;
  };
}

/** Beyond this, month names repeat and a label needs its year. */
const MAX_UNIQUE_MONTH_COUNT = 12;

/** The selected month of a chart, kept when its range changes. The default is the last of `items`. */
export function useMonthSelection<Item extends { month: IsoMonth }>(
  items: readonly Item[],
): MonthSelection<Item> {
  const { formatMonth } = useDateFormatter();
  const [selectedMonth, setSelectedMonth] = useState<IsoMonth>();
  const matchIndex = items.findIndex(({ month }) => month === selectedMonth);
  const selectedIndex = matchIndex < 0 ? items.length - 1 : matchIndex;
  const labelStyle = items.length > MAX_UNIQUE_MONTH_COUNT ? 'shortWithYear' : 'short';

  function getItem(index: number): Item {
    const item = items[index];
    if (!item) throw new RangeError(`index ${index} is outside ${items.length} items`);
    return item;
  }
  return {
    selected: getItem(selectedIndex),
    chartProps: {
      selectedIndex,
      onSelect: index => setSelectedMonth(getItem(index).month),
      formatColumnLabel: index => formatMonth(getItem(index).month, labelStyle),
    },
  };
}
