import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';

interface SummaryStageProps {
  /** Draws the content of the circle, given its diameter. */
  renderContent(diameter: number): ReactNode;
  caption?: string;
  title: string;
}

const MAX_DIAMETER = 420;

/** A large circle with a title: the summary's centre, with or without an activity. */
export function SummaryStage({
  renderContent,
  caption,
  title,
}: SummaryStageProps): ReactNode {
  const styles = useStyles();
  const { contentWidth, height, isShort } = useLayout();
  const diameter = Math.round(
    Math.min(
      contentWidth * 0.8,
      height * (isShort ? 0.46 : 0.31),
      MAX_DIAMETER,
    ),
  );
  return (
    <View style={[styles.stage, isShort && styles.row]}>
      <View style={styles.halo}>
        <View style={[styles.circle, { width: diameter, height: diameter }]}>
          {renderContent(diameter)}
        </View>
      </View>
      <View collapsable={false} aria-live="polite" style={styles.texts}>
        {caption ? (
          <AppText variant="label" color="textSecondary" align="center">
            {caption}
          </AppText>
        ) : null}
        <AppText variant="display" align="center">
          {title}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: { alignItems: 'center', gap: spacing.sm, justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.lg },
  halo: {
    backgroundColor: colors.halo,
    borderRadius: radii.round,
    padding: spacing.sm,
  },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.tileBadge,
    borderRadius: radii.round,
    boxShadow: colors.cardShadow,
    justifyContent: 'center',
  },
  // The minimum size keeps the circle still while the title changes.
  texts: {
    flexShrink: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 54,
    minWidth: 200,
  },
}));
