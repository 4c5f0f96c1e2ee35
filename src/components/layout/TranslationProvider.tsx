import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../i18n/createI18n';
import type { Language } from '../../i18n/languages';
import { DEVANAGARI_TEXT_STYLES, TEXT_STYLES, TextStylesContext } from '../../theme/typography';

interface TranslationProviderProps {
  language: Language;
  children: ReactNode;
}

/** Provides the translations of `language` and the text styles of its script. */
export function TranslationProvider({
  language,
  children,
}: TranslationProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <TextStylesContext value={language === 'hi' ? DEVANAGARI_TEXT_STYLES : TEXT_STYLES}>
        {children}
      </TextStylesContext>
    </I18nextProvider>
  );
}
