import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message: string): void {
  // By default VoiceOver cuts off what it is saying, so of two errors only the last would be heard.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Like `useAnnouncement` but silent on mount, for a title that changes while focus is elsewhere. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) announceMessage(message);
    previousMessageRef.current = message;
  }, [message]);
}
