import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { AppText } from '../../components/primitives/AppText';
import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListCard } from '../../components/primitives/ListCard';
import type { StackScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/theme';

export const LEGAL_ICONS = {
  terms: 'document-text-outline',
  privacy: 'shield-checkmark-outline',
} as const;

export function LegalScreen({ route }: StackScreenProps<'Legal'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { document } = route.params;
  const sections = Object.values(t(`legal.${document}.sections`, { returnObjects: true }));

  return (
    <ScrollScreen header={<StackHeader title={t(`legal.${document}.title`)} />}>
      <Card style={tw`flex-row items-center gap-3`}>
        <IconBadge name={LEGAL_ICONS[document]} color="brandText" size={48} />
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
