import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useBottomPadding } from './useBottomPadding';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface ScrollScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

const FOOTER_GAP = 12;

export function ScrollScreen({
  header,
  footer,
  refreshControl,
  children,
}: ScrollScreenProps): ReactElement {
  const { tw } = useTheme();
  const bottomPadding = useBottomPadding();
  const focusedInputScroll = useFocusedInputScroll();
  return (
    <Screen>
      {header}
      <ScrollView
        {...focusedInputScroll}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={[
          tw`grow gap-3 px-5`,
          { paddingBottom: footer ? FOOTER_GAP : bottomPadding },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}
