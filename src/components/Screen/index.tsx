import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayout } from '../../hooks/useLayout';
import { maxWidths, spacing, useTheme } from '../../theme';
import { GradientFill } from '../GradientFill';

interface ScreenProps {
  tone?: 'adult' | 'player';
  /** Usually an `AppBar`. */
  header?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * Wraps `children` in a padded scroll view. Without it they fill the screen
   * and add their own padding, with `useBottomInset` at the bottom.
   */
  isScrollable?: boolean;
  width?: 'column' | 'page';
  children: ReactNode;
}

/** The frame of every screen: gradient, safe area, keyboard avoidance and width. */
export function Screen({
  tone = 'adult',
  header,
  footer,
  isScrollable = false,
  width = 'page',
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { isShort } = useLayout();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const widthLimit = [styles.centered, { maxWidth: maxWidths[width] }];
  const scrollPadding = { paddingBottom: footer ? spacing.md : bottomInset };
  const footerPadding = {
    paddingBottom: isShort ? bottomInset - spacing.sm : bottomInset,
  };

  return (
    <View style={styles.fill}>
      <GradientFill
        stops={tone === 'adult' ? colors.adultGradient : colors.playerGradient}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, safeArea]}>
        {header && (
          <View style={[styles.centered, styles.header]}>{header}</View>
        )}
        {isScrollable ? (
          <ScrollView
            // Lets the arrow keys scroll a page that has only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              widthLimit,
              scrollPadding,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, widthLimit]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.centered, styles.footer, footerPadding]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignSelf: 'center', width: '100%' },
  header: { maxWidth: maxWidths.page },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    maxWidth: maxWidths.column,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
});
