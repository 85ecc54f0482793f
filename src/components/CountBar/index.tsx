import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, fontScales, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

interface CountBarProps {
  label: string;
  /** Shown opposite the label. */
  detail?: string;
  leading?: ReactNode;
  count: number;
  /** The count that fills the bar. */
  maxCount: number;
}

/** The width of two digits, so that the bars of a chart end together. */
const COUNT_WIDTH = 22;

/** One row of a horizontal bar chart. Its parent provides the text alternative. */
export function CountBar({
  label,
  detail,
  leading,
  count,
  maxCount,
}: CountBarProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // With larger text the detail always sits under the label, so that all rows match.
  const isInline = fontScale <= fontScales.md;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.fill}>
        <View style={isInline && styles.inlineTexts}>
          <AppText variant="captionStrong" style={styles.label}>
            {label}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]}
          />
        </View>
      </View>
      <AppText
        variant="label"
        align="right"
        style={{ minWidth: COUNT_WIDTH * fontScale }}
      >
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
  },
  fill: { flex: 1, gap: spacing.xs },
  inlineTexts: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  label: { flexShrink: 1, maxWidth: '100%' },
  track: { backgroundColor: colors.track, borderRadius: radii.round },
  bar: { backgroundColor: colors.chart, borderRadius: radii.round, height: 10 },
}));
