import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_DELAY_MS = 900;

/** Announces `message` to screen readers after it has stopped changing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);
}
