import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useManualSync } from '../../hooks/account/useManualSync';
import { useTheme } from '../../theme/theme';

/** Pull to sync. On Android a scroll view passes its content through these props. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const { colors } = useTheme();
  const { isSyncing, syncNow } = useManualSync();
  return (
    <RefreshControl
      {...props}
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={colors.brandText}
      colors={[colors.brandText]}
      progressBackgroundColor={colors.cardBackground}
    />
  );
}
