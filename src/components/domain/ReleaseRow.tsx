import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/app/useDateFormatter';
import { useNumberFormatter } from '../../hooks/app/useNumberFormatter';
import { useDeleteRelease } from '../../hooks/reserves/useDeleteRelease';
import type { Release } from '../../modules/records/types';
import { RESERVE_STYLES } from '../../theme/reserveStyles';
import { RecordRow } from './RecordRow';

interface ReleaseRowProps {
  release: Release;
  /** For lists that are not grouped by day. */
  showDate?: boolean;
}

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

  return (
    <RecordRow
      {...RESERVE_STYLES[kind]}
      title={t(`reserves.release.titles.${kind}`)}
      subtitle={[showDate && formatRelativeDate(date), note].filter(Boolean).join(' · ')}
      subtitleLineCount={1}
      value={formatMoney(-amountMinor)}
      onEdit={() => navigation.navigate('ReleaseForm', { kind, releaseId: id })}
      onDelete={() => deleteRelease(release)}
    />
  );
});
