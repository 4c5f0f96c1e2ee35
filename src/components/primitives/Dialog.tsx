import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useOverlayDismissal } from '../../hooks/overlays/useOverlayDismissal';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';

interface DialogProps {
  title: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal card that is open while it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  useOverlayDismissal(onDismiss);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View style={tw`flex-1 items-center justify-center px-5 py-16`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={tw`absolute inset-0 bg-scrim/60`}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={tw`w-full max-w-96 shrink rounded-sheet border border-outline bg-cardBackground`}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={tw`gap-2 p-5`}>
            <AppText role="heading" variant="figure">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
