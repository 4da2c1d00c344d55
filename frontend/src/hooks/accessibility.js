import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a non-empty `text` through VoiceOver or TalkBack. Unlike browsers, they do not announce `role="alert"`. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
