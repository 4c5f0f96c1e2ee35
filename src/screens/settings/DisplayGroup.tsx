import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference, usePreferencesStore } from '../../hooks/app/usePreferences';
import { useSaveLocally } from '../../hooks/settings/useSaveLocally';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsGroup';

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  const saveLocally = useSaveLocally();
  const systemOption = { value: 'system', label: t('settings.system') } as const;

  return (
    <SettingsGroup title={t('settings.groups.display')}>
      <ChoiceRow
        icon="contrast-outline"
        title={t('settings.appearance.title')}
        options={[
          systemOption,
          { value: 'light', label: t('settings.appearance.light') },
          { value: 'dark', label: t('settings.appearance.dark') },
        ]}
        value={usePreference('appearance')}
        onChange={appearance => saveLocally(() => preferences.setState({ appearance }))}
      />
      <ChoiceRow
        icon="language-outline"
        iconColor="emergency"
        title={t('settings.language')}
        options={[
          systemOption,
          ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={usePreference('language')}
        onChange={language => saveLocally(() => preferences.setState({ language }))}
      />
    </SettingsGroup>
  );
}
