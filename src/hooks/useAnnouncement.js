import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceText(text) {
  AccessibilityInfo.announceForAccessibility(text);
}

/** Has the screen reader say `text` when it appears or changes. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
}
