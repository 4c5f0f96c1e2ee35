import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/primitives/ListRow';
import { useManageSubscription } from '../../hooks/settings/useManageSubscription';

export function ManageSubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="card-outline"
      iconColor="bill"
      title={t('settings.plan.manage')}
      subtitle={t('settings.plan.manageDetail')}
      hasChevron
      chevronIcon="open-outline"
      onPress={useManageSubscription()}
    />
  );
}
