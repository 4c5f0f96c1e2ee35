import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FEATURE_STYLES } from '../../theme/featureStyles';
import { PremiumRow } from './PremiumRow';

export function TaxSummaryRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PremiumRow
      feature="taxSummary"
      {...FEATURE_STYLES.taxSummary}
      title={t('runway.features.taxSummary.title')}
      subtitle={t('runway.features.taxSummary.description')}
      onPress={() => navigation.navigate('TaxSummary')}
    />
  );
}
