import { createInstance, type i18n } from 'i18next';
import { en } from './en/resources';
import type { Language } from './languages';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en } },
    // React Native renders strings as text, so HTML escaping would corrupt names such as "R&D".
    interpolation: { escapeValue: false },
  });
  return instance;
}
