import type { TFunction } from 'i18next';
import type { RecordNames } from '../modules/history/historyMatcher';
import { UNASSIGNED_KEY, type Ledger } from '../modules/ledger/types';
import { getAdjustmentTitle } from './getAdjustmentTitle';
import { getCategoryName } from './recordNames';

/** The titles under which a search finds each record. */
export function createSearchNames(
  { streams, categories }: Pick<Ledger, 'streams' | 'categories'>,
  t: TFunction,
): RecordNames {
  return {
    groups: {
      payment: [...streams, undefined].map(stream => [
        stream?.id ?? UNASSIGNED_KEY,
        stream?.name ?? t('entry.types.payment'),
      ]),
      expense: [...categories, undefined].map(category => [
        category?.id ?? UNASSIGNED_KEY,
        getCategoryName(category, t),
      ]),
    },
    getNonEntryName: ({ type, record }) =>
      type === 'release'
        ? t(`reserves.release.titles.${record.kind}`)
        : getAdjustmentTitle(record, t),
  };
}
