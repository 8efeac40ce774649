import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to screen readers when it changes. On phones, `role="alert"` alone announces nothing. */
export function useAnnouncement(text: string | null | false | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
