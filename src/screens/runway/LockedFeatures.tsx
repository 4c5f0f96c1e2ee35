import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { usePlanLimits } from '../../hooks/account/usePlan';
import { FEATURE_STYLES } from '../../theme/featureStyles';

const FEATURES = ['projections', 'sustainableSalary', 'trends', 'taxSummary'] as const;

/** One card for all the sections that the plan lacks. */
export function LockedFeatures(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUseFeature } = usePlanLimits();
  const lockedFeatures = FEATURES.filter(feature => !canUseFeature(feature));
  if (lockedFeatures.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('runway.lockedTitle')} />
      <ListCard>
        {lockedFeatures.map(feature => (
          <ListRow
            key={feature}
            {...FEATURE_STYLES[feature]}
            title={t(`runway.features.${feature}.title`)}
            subtitle={t(`runway.features.${feature}.description`)}
            hasChevron
            chevronIcon="lock-closed"
            onPress={() => navigation.navigate('Paywall', { reason: feature })}
          />
        ))}
      </ListCard>
    </>
  );
}
