import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak `message` whenever it changes. The call is a no-op in browsers, where the caller
 * must also render `message` with the role `alert` or `status`.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
