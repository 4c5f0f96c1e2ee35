import type { TFunction } from 'i18next';
import { DEFAULT_CATEGORIES } from '../modules/actions/defaultCategories';
import type { Category } from '../modules/records/types';

/** `category` is undefined for an expense without a category or with a deleted one. */
export function getCategoryName(category: Category | undefined, t: TFunction): string {
  const defaultId = DEFAULT_CATEGORIES.find(({ id }) => id === category?.id)?.id;
  return (
    category?.name ?? t(defaultId ? `entry.defaultCategories.${defaultId}` : 'entry.uncategorised')
  );
}
