import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The height that the floating tab bar covers above the safe area. */
export const TabBarSpaceContext = createContext(0);

/** The bottom padding that keeps content clear of the home bar and the tab bar. */
export function useBottomInset(): number {
  return (
    useSafeAreaInsets().bottom + useContext(TabBarSpaceContext) + spacing.md
  );
}
