import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useChangeAnnouncement } from '../../hooks/app/useAnnouncement';
import { useOverlayQueue } from '../../hooks/overlays/useOverlayQueue';

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  /** Called for Android's back button and VoiceOver's escape gesture. Defaults to `onDismiss`. */
  onBack?: () => void;
  children: ReactNode;
}

/**
 * The native modal of a dialog or sheet, which traps screen-reader focus. It has no native
 * animation, because iOS drops a modal that is presented while another is animating out.
 */
export function Overlay({
  label,
  onDismiss,
  onBack = onDismiss,
  children,
}: OverlayProps): ReactElement | null {
  // A follow-up dialog or a nested breakdown reuses the modal, so the system announces nothing.
  useChangeAnnouncement(label);
  if (!useOverlayQueue(onDismiss)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBack}
    >
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onBack}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
