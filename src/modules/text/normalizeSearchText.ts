// Only the combining marks of Latin, Greek and Cyrillic: in Indic scripts a mark is a vowel.
const DIACRITICS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[‘’ʼ]/g;

/** Folds case, diacritics, apostrophes and white space. Apply it to the query and the target. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(APOSTROPHES, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
