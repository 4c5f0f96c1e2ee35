import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyPicker } from '../../components/forms/CurrencyPicker';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { StackHeader } from '../../components/layout/StackHeader';
import { Button } from '../../components/primitives/Button';
import { Notice } from '../../components/primitives/Notice';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useChangeCurrency } from '../../hooks/settings/useChangeCurrency';

export function CurrencySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { currency } = useNumberFormatter();
  const [selectedCurrency, setSelectedCurrency] = useState(currency);
  const changeCurrency = useChangeCurrency();
  return (
    <Screen>
      <StackHeader exit="close" title={t('settings.currency.title')} />
      <CurrencyPicker
        value={selectedCurrency}
        onChange={setSelectedCurrency}
        header={<Notice tone="warning" message={t('settings.currency.warning')} />}
      />
      <ScreenFooter>
        <Button label={t('common.save')} onPress={() => changeCurrency(selectedCurrency)} />
      </ScreenFooter>
    </Screen>
  );
}
