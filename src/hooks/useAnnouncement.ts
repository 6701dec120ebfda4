import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak `message` whenever it changes. The call is a no-op in browsers, where the caller
 * must also render `message` with the role `alert` or `status`. Unless `isUrgent` is true, VoiceOver cuts `message` off
 * at the next announcement or screen change.
 */
export function useAnnouncement(message: string | undefined, { isUrgent = false } = {}): void {
  useEffect(() => {
    if (!message) return;
    if (isUrgent && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isUrgent, message]);
}
