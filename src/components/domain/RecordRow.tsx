import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRowProps } from '../primitives/ListRow';
import { SwipeableRow } from '../primitives/SwipeableRow';

interface RecordRowProps extends Omit<ListRowProps, 'onPress'> {
  onEdit: () => void;
  onDelete: () => void;
}

/** A row that opens its record on a tap, and offers Edit and Delete on a swipe. */
export function RecordRow({ onEdit, onDelete, ...rowProps }: RecordRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SwipeableRow
      {...rowProps}
      onPress={onEdit}
      actions={[
        { label: t('common.edit'), icon: 'create-outline', onPress: onEdit },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
