import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { useIsLargeText } from '../primitives/useIsLargeText';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useBottomPadding } from './useBottomPadding';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface ScrollScreenProps {
  header?: ReactNode;
  /** Pinned above the keyboard. With large text it follows the content, which it would crowd out. */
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
  const isFooterPinned = !useIsLargeText();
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
          { paddingBottom: footer && isFooterPinned ? FOOTER_GAP : bottomPadding },
        ]}
      >
        {children}
        {footer && !isFooterPinned ? <View style={tw`mt-auto gap-1 pt-2`}>{footer}</View> : null}
      </ScrollView>
      {footer && isFooterPinned ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}
