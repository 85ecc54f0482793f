import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayout } from '../../hooks/useLayout';
import { CARD_GAP, spacing } from '../../theme';
import { AppText } from '../AppText';

interface StatusMessageProps {
  /** Usually an `Illustration`. */
  artwork: ReactNode;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

const TEXT_WIDTH = 320;

/** An empty or error state that fills a screen which does not scroll itself. */
export function StatusMessage({
  artwork,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  const { isShort, fontScale } = useLayout();
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isShort && styles.shortContent,
        { paddingBottom },
      ]}
    >
      {artwork}
      <View style={[styles.texts, { maxWidth: TEXT_WIDTH * fontScale }]}>
        <AppText
          role="heading"
          variant={isShort ? 'title' : 'display'}
          align="center"
        >
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
        {children ? (
          <View style={[styles.actions, isShort && styles.shortActions]}>
            {children}
          </View>
        ) : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  shortContent: { flexDirection: 'row', gap: spacing.xxl },
  texts: { flexShrink: 1, gap: spacing.sm, width: '100%' },
  actions: { gap: CARD_GAP, marginTop: spacing.md },
  shortActions: { gap: spacing.sm, marginTop: spacing.sm },
});
