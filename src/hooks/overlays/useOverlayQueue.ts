import { useEffect, useEffectEvent, useId } from 'react';
import { createStore, useStore } from 'zustand';

interface QueuedOverlay {
  id: string;
  dismiss(): void;
}

const overlayQueue = createStore<readonly QueuedOverlay[]>(() => []);

/** Closes every dialog and sheet. They are native modals, so they would cover a new screen. */
export function dismissOverlays(): void {
  overlayQueue.getState().forEach(overlay => overlay.dismiss());
}

/**
 * Queues the calling overlay while it is mounted, and returns whether it is first. iOS refuses to
 * present a modal from a view controller that is already presenting one.
 */
export function useOverlayQueue(onDismiss: () => void): boolean {
  const id = useId();
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    overlayQueue.setState(queue => [...queue, { id, dismiss: () => handleDismiss() }], true);
    return () => overlayQueue.setState(queue => queue.filter(overlay => overlay.id !== id), true);
  }, [id]);
  return useStore(overlayQueue, ([first]) => first?.id === id);
}
