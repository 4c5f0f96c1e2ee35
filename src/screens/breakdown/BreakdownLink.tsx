import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import type { BreakdownId } from '../../modules/breakdown/ids';

const LINK_ACTIONS = {
  balance: CommonActions.navigate('BalanceCheck'),
  bills: CommonActions.navigate('Tabs', { screen: 'Activity', params: { segment: 'bills' } }),
  tax: CommonActions.navigate('Reserve', { kind: 'tax' }),
  emergency: CommonActions.navigate('Reserve', { kind: 'emergency' }),
};

const LINK_TARGETS: Partial<Record<BreakdownId, keyof typeof LINK_ACTIONS>> = {
  balance: 'balance',
  billsDue: 'bills',
  taxHeld: 'tax',
  emergencyHeld: 'emergency',
  emergencyProgress: 'emergency',
  emergencyMonthsToGo: 'emergency',
};

/** The button to the screen that changes a figure. It is offered only over the tabs, never over a form. */
export function BreakdownLink({
  id,
  onNavigate,
}: {
  id: BreakdownId;
  onNavigate: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = LINK_TARGETS[id];
  if (!target || (navigation.getState()?.index ?? 0) > 0) return null;

  return (
    <Button
      variant="secondary"
      label={t(`breakdown.links.${target}`)}
      onPress={() => {
        onNavigate();
        navigation.dispatch(LINK_ACTIONS[target]);
      }}
    />
  );
}
