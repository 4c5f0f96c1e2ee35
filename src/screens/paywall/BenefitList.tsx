import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import type { PaywallReason } from '../../modules/entitlements/paywallReason';

const BENEFITS = [
  { id: 'streams', icon: 'git-branch-outline', iconColor: 'positive' },
  { id: 'history', icon: 'time-outline', iconColor: 'bill' },
  { id: 'sustainableSalary', icon: 'wallet-outline', iconColor: 'teal' },
  { id: 'forecast', icon: 'trail-sign-outline', iconColor: 'orange' },
  { id: 'projections', icon: 'telescope-outline', iconColor: 'emergency' },
  { id: 'trends', icon: 'stats-chart-outline', iconColor: 'brandText' },
  { id: 'smartTax', icon: 'sparkles-outline', iconColor: 'tax' },
  { id: 'taxSummary', icon: 'document-text-outline', iconColor: 'tax' },
] as const;

/** Every premium feature, starting with the one that opened the Paywall. */
export function BenefitList({ reason }: { reason: PaywallReason }): ReactElement {
  const { t } = useTranslation();
  const firstId = reason === 'cashFlow' ? 'trends' : reason;
  const benefits = [
    ...BENEFITS.filter(({ id }) => id === firstId),
    ...BENEFITS.filter(({ id }) => id !== firstId),
  ];
  return (
    <ListCard>
      {benefits.map(({ id, ...iconProps }) => (
        <ListRow
          key={id}
          title={t(`paywall.benefits.${id}.title`)}
          subtitle={t(`paywall.benefits.${id}.detail`)}
          {...iconProps}
        />
      ))}
    </ListCard>
  );
}
