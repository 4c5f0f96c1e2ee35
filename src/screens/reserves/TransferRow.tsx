import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/primitives/ListRow';
import type { ReserveKind } from '../../modules/records/types';

export function TransferRow({ kind }: { kind: ReserveKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="swap-horizontal-outline"
      iconColor={kind}
      title={t('reserves.transfer.title')}
      subtitle={t('reserves.transfer.hint')}
      hasChevron
      onPress={() => navigation.navigate('TransferForm', { kind })}
    />
  );
}
