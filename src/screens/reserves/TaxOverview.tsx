import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaxSummaryRow } from '../../components/domain/TaxSummaryRow';
import { ListCard } from '../../components/primitives/ListCard';
import { ListRow } from '../../components/primitives/ListRow';
import { useLedger } from '../../hooks/account/useAccount';
import { useTaxRateDescription } from '../../hooks/reserves/useTaxRateDescription';
import { calculateHeld } from '../../modules/reserves/held';
import { RESERVE_STYLES } from '../../theme/reserveStyles';
import { HeldCard } from './HeldCard';
import { TransferRow } from './TransferRow';

export function TaxOverview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ledger = useLedger();
  const held = useMemo(() => calculateHeld(ledger, 'tax'), [ledger]);
  const rateDescription = useTaxRateDescription();
  return (
    <>
      <HeldCard kind="tax" held={held} caption={t('reserves.tax.caption')} />
      <ListCard>
        <ListRow
          {...RESERVE_STYLES.tax}
          title={t('reserves.tax.rate')}
          subtitle={rateDescription}
          hasChevron
          onPress={() => navigation.navigate('TaxSettings')}
        />
        <TaxSummaryRow />
        <TransferRow kind="tax" />
      </ListCard>
    </>
  );
}
