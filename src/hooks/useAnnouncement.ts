import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `message` when it appears or changes, unless its
 * screen is behind another. Use this instead of `aria-live`, which iOS ignores.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
