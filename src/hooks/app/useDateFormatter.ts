import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormatter, type DateFormatter } from '../../i18n/dateFormatter';
import { getPrimarySubtag } from '../../i18n/languages';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Dates use the app's language, in the device's regional form when the device has that language. */
export function useDateFormatter(): DateFormatter {
  const { t, i18n } = useTranslation();
  const { languageTags } = useServices().locale;
  const today = useToday();
  const localeTag =
    languageTags.find(tag => getPrimarySubtag(tag) === getPrimarySubtag(i18n.language)) ??
    i18n.language;
  return useMemo(() => createDateFormatter(localeTag, today, t), [localeTag, today, t]);
}
