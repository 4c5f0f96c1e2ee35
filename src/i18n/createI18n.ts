import { createInstance, type i18n } from 'i18next';
import { derivePluralForms, type TranslationTree } from './derivePluralForms';
import { en } from './en/resources';
import { hi } from './hi/resources';
import type { Language } from './languages';
import { ptBR } from './pt-BR/resources';

/** Functions, so that Metro's inline requires load only the language in use. */
export const TRANSLATION_LOADERS: Record<Language, () => TranslationTree> = {
  en: () => en,
  'pt-BR': () => ptBR,
  hi: () => hi,
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    // The type check guarantees that every language has every key.
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: derivePluralForms(TRANSLATION_LOADERS[language]()) } },
    // React Native renders strings as text, so HTML escaping would corrupt names such as "R&D".
    interpolation: { escapeValue: false },
  });
  return instance;
}
