import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

interface SectionProps {
  title: string;
  /** Shown opposite the title, such as "5 of 30". */
  detail?: string;
  children?: ReactNode;
}

/** A captioned part of an adult screen. */
export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="captionStrong"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="captionStrong" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
