import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { IconButton } from '../../components/primitives/IconButton';
import { ListCard } from '../../components/primitives/ListCard';
import { useIsLargeText } from '../../components/primitives/useIsLargeText';
import { useTheme } from '../../theme/theme';
import { LEGAL_ICONS, type LegalDocumentId } from './legalDocuments';

interface LegalDocumentProps {
  document: LegalDocumentId;
  onBack: () => void;
}

/** It needs no navigator, so sign-in can show it too. */
export function LegalDocument({ document, onBack }: LegalDocumentProps): ReactElement {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation();
  const sections = Object.values(t(`legal.${document}.sections`, { returnObjects: true }));
  const backButton = <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />;

  return (
    <ScrollScreen
      header={<ScreenHeader title={t(`legal.${document}.title`)} leading={backButton} />}
    >
      <Card style={tw`flex-row items-center gap-3`}>
        {!isLargeText && <IconBadge name={LEGAL_ICONS[document]} color="brandText" size={48} />}
        <AppText variant="row" style={tw`flex-1`}>
          {t(`legal.${document}.summary`)}
        </AppText>
      </Card>
      <ListCard>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={tw`gap-1 p-4`}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText color="foregroundSecondary">{body}</AppText>
          </View>
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
