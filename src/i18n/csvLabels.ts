import type { TFunction } from 'i18next';
import type { CsvLabels } from '../modules/export/generateCsv';
import type { Category } from '../modules/records/types';
import { getCategoryName } from './recordNames';

export function createCsvLabels(t: TFunction): CsvLabels {
  // Translating a default category's name costs more than the rest of its row.
  const categoryNames = new Map<Category | undefined, string>();
  return {
    columns: t('csvExport.columns', { returnObjects: true }),
    types: t('csvExport.types', { returnObjects: true }),
    yes: t('csvExport.yes'),
    getCategoryName(category) {
      const name = categoryNames.get(category) ?? getCategoryName(category, t);
      categoryNames.set(category, name);
      return name;
    },
  };
}
