import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateFormatterContext } from '../../hooks/app/useDateFormatter';
import { useServices } from '../../hooks/app/useServices';
import { useToday } from '../../hooks/app/useToday';
import { createDateFormatter } from '../../i18n/dateFormatter';
import { getPrimarySubtag } from '../../i18n/languages';

/** Dates use the app's language, in the device's regional form when the device has that language. */
export function DateFormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useTranslation();
  const { languageTags } = useServices().locale;
  const today = useToday();
  const localeTag =
    languageTags.find(tag => getPrimarySubtag(tag) === getPrimarySubtag(i18n.language)) ??
    i18n.language;
  const formatter = useMemo(() => createDateFormatter(localeTag, today, t), [localeTag, today, t]);
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}
