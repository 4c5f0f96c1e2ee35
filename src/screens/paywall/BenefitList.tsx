import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import type { PaywallReason } from '../../modules/entitlements/paywallReason';
import { FEATURE_STYLES } from '../../theme/featureStyles';

const BENEFITS = Object.keys(FEATURE_STYLES) as (keyof typeof FEATURE_STYLES)[];

/** Every premium feature, starting with the one that opened the Paywall. */
export function BenefitList({ reason }: { reason: PaywallReason }): ReactElement {
  const { t } = useTranslation();
  const firstId = reason === 'cashFlow' ? 'trends' : reason;
  const benefits = [
    ...BENEFITS.filter(id => id === firstId),
    ...BENEFITS.filter(id => id !== firstId),
  ];
  return (
    <ListCard>
      {benefits.map(id => (
        <ListRow
          key={id}
          title={t(`paywall.benefits.${id}.title`)}
          subtitle={t(`paywall.benefits.${id}.detail`)}
          {...FEATURE_STYLES[id]}
        />
      ))}
    </ListCard>
  );
}
