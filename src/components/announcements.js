// aria-live exists only on Android and role="alert" is silent, so announcements are explicit.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak the strings among `parts`. */
export function announceText(...parts) {
  const text = parts.filter((part) => part && typeof part === 'string').join(', ');
  if (!text) return;
  if (Platform.OS === 'ios') {
    // Without `queue`, each announcement cuts off the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Announces `text` each time that it changes after the first render. */
export function useChangeAnnouncement(text) {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) announceText(text);
    previousText.current = text;
  }, [text]);
}
