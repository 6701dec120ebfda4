import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the floating tab bar covers, or the safe area inset on a screen without the tab bar. */
export function useBottomInset(): number {
  const safeAreaInsets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? safeAreaInsets.bottom;
}
