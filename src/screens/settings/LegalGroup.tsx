import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/primitives/ListRow';
import { LEGAL_DOCUMENT_IDS, LEGAL_ICONS } from '../legal/legalDocuments';
import { SettingsGroup } from './SettingsGroup';

export function LegalGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('settings.groups.about')}>
      {LEGAL_DOCUMENT_IDS.map(document => (
        <ListRow
          key={document}
          icon={LEGAL_ICONS[document]}
          iconColor="foregroundMuted"
          title={t(`legal.${document}.title`)}
          hasChevron
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </SettingsGroup>
  );
}
