import { useEffect, useEffectEvent } from 'react';

const dismissCallbacks = new Set<() => void>();

/** Closes every open dialog and sheet. They are native modals, so they would cover a new screen. */
export function dismissOverlays(): void {
  dismissCallbacks.forEach(dismissOverlay => dismissOverlay());
}

/** Has `dismissOverlays` call `onDismiss` while the calling component is mounted. */
export function useOverlayDismissal(onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const dismissOverlay = (): void => handleDismiss();
    dismissCallbacks.add(dismissOverlay);
    return () => {
      dismissCallbacks.delete(dismissOverlay);
    };
  }, []);
}
