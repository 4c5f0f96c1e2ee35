export const LANGUAGES = ['en', 'pt-BR', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'pt-BR': 'Português (Brasil)',
  hi: 'हिन्दी',
};

export function getPrimarySubtag(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** The first supported language in the device's order of preference, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const matches = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? 'en';
}
