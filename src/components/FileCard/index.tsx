import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { fontScales, getRowShare, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface FileCardProps {
  artwork: ReactNode;
  title: string;
  message: string;
}

/** Introduces the file that is about to be sent or imported. */
export function FileCard({
  artwork,
  title,
  message,
}: FileCardProps): ReactNode {
  const { isShort, fontScale } = useLayout();
  // Larger text needs the whole width of the card.
  const hasArtwork = !isShort || fontScale <= fontScales.md;
  const align = isShort ? undefined : 'center';
  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      {hasArtwork && artwork}
      <View style={[styles.texts, isShort && styles.shortTexts]}>
        <AppText role="heading" variant="heading" align={align}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align={align}>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  shortCard: { flexDirection: 'row', paddingVertical: spacing.md },
  texts: { alignSelf: 'stretch', gap: spacing.sm, justifyContent: 'center' },
  shortTexts: getRowShare(1),
});
