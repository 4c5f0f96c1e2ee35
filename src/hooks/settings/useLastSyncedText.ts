import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeElapsedTime } from '../../i18n/describeElapsedTime';
import { useAccountState } from '../account/useAccount';
import { useServices } from '../app/useServices';

const REFRESH_INTERVAL_MS = 30_000;

/** The time since the last complete sync, kept current while the screen is open. */
export function useLastSyncedText(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const lastSyncedAt = useAccountState(state => state.lastSyncedAt);
  const [now, setNow] = useState(() => clock.getNow().getTime());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow().getTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return lastSyncedAt === null
    ? t('sync.elapsed.never')
    : describeElapsedTime(now - lastSyncedAt, t);
}
