import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_GAP, createThemedStyles, radii, spacing } from '../../theme';

interface SkeletonProps {
  columnCount?: number;
  rowCount: number;
  rowHeight: number;
}

const MIN_PICTURE_ROW_HEIGHT = 100;

/** Still blocks in the shape of the content that is loading. */
export function Skeleton({
  columnCount = 1,
  rowCount,
  rowHeight,
}: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasPicture = rowHeight >= MIN_PICTURE_ROW_HEIGHT;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.grid}
    >
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.block}>
              {hasPicture && <View style={styles.picture} />}
              <View style={styles.line} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexShrink: 1,
    gap: CARD_GAP,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  row: { flexDirection: 'row', gap: CARD_GAP },
  block: {
    backgroundColor: colors.surface,
    borderColor: colors.track,
    borderWidth: 1,
    opacity: 0.7,
    borderRadius: radii.lg,
    flex: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: 10,
  },
  picture: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.sm,
    flex: 1,
  },
  line: {
    backgroundColor: colors.track,
    borderRadius: radii.round,
    height: 12,
    maxWidth: 180,
    width: '60%',
  },
}));
