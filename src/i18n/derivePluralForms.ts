export interface TranslationTree {
  [key: string]: string | TranslationTree;
}

/**
 * Copies each `_other` form to `_zero` and `_many`, unless `tree` defines them. CLDR assigns 0 to
 * `one` in Portuguese and Hindi ("0 dia"), and Portuguese millions to `many`, for which i18next
 * would find no text.
 */
export function derivePluralForms(tree: TranslationTree): TranslationTree {
  const result: TranslationTree = {};
  for (const [key, value] of Object.entries(tree)) {
    result[key] = typeof value === 'string' ? value : derivePluralForms(value);
    if (!key.endsWith('_other')) continue;
    for (const suffix of ['_zero', '_many']) result[key.replace(/_other$/, suffix)] ??= value;
  }
  return result;
}
