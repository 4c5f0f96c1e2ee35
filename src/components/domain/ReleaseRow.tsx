import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useDeleteRelease } from '../../hooks/reserves/useDeleteRelease';
import type { Release } from '../../modules/records/types';
import { RESERVE_STYLES } from '../../theme/reserveStyles';
import { SwipeableRow } from '../primitives/SwipeableRow';

interface ReleaseRowProps {
  release: Release;
  /** For lists that are not grouped by day. */
  showDate?: boolean;
}

/** Opens the release on a tap, and offers Edit and Delete on a swipe. */
export const ReleaseRow = memo(function ReleaseRow({
  release,
  showDate = false,
}: ReleaseRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormatter();
  const { formatRelativeDate } = useDateFormatter();
  const deleteRelease = useDeleteRelease();
  const { id, kind, amountMinor, date, note } = release;

  function editRelease(): void {
    navigation.navigate('ReleaseForm', { kind, releaseId: id });
  }

  return (
    <SwipeableRow
      {...RESERVE_STYLES[kind]}
      title={t(`reserves.release.titles.${kind}`)}
      subtitle={[showDate && formatRelativeDate(date), note].filter(Boolean).join(' · ')}
      subtitleLineCount={1}
      value={formatMoney(-amountMinor)}
      onPress={editRelease}
      actions={[
        { label: t('common.edit'), icon: 'create-outline', onPress: editRelease },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteRelease(release),
        },
      ]}
    />
  );
});
