import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTheme } from '../../theme/theme';
import { SyncRefreshControl } from './SyncRefreshControl';
import { useBottomPadding } from './useBottomPadding';

/** Fills the space under a tab's segmented control, with pull to sync. */
export function SegmentScrollView({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[tw`grow gap-3 px-5`, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}
