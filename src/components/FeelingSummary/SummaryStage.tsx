import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Layout, useLayout } from '../../hooks/useLayout';
import { fontScales, spacing } from '../../theme';
import { AppText } from '../AppText';
import { HaloDisc } from '../HaloDisc';

interface SummaryStageProps {
  /** Draws the content of the circle, given its diameter. */
  renderContent(diameter: number): ReactNode;
  caption?: string;
  title: string;
}

const MIN_DIAMETER = 120;
const MAX_DIAMETER = 420;
/** The height of the app bar, the slots, the buttons and the gaps. */
const CHROME_HEIGHTS = { short: 176, row: 380, stack: 410 };
/** The height of the texts above and below the circle, at normal text size. */
const STACKED_TEXT_HEIGHT = 90;
/** Fixed, so that the circle stays still while the title changes. */
const SIDE_TEXT_WIDTHS = { regular: 320, large: 440 };

function getFreeHeight(
  { height, fontScale, isShort }: Layout,
  isRow: boolean,
): number {
  return isRow
    ? height - CHROME_HEIGHTS[isShort ? 'short' : 'row']
    : height - CHROME_HEIGHTS.stack - STACKED_TEXT_HEIGHT * fontScale;
}

/** A large circle with its texts: the summary's centre, with or without an activity. */
export function SummaryStage({
  renderContent,
  caption,
  title,
}: SummaryStageProps): ReactNode {
  const { t } = useTranslation();
  const layout = useLayout();
  const { contentWidth, isLarge, isWideLandscape: isRow } = layout;
  const diameter = Math.round(
    Math.min(
      contentWidth * (isRow ? 0.4 : 0.8),
      Math.max(MIN_DIAMETER, getFreeHeight(layout, isRow)),
      MAX_DIAMETER,
    ),
  );
  const textProps = {
    align: 'center',
    maxFontSizeMultiplier: fontScales.md,
  } as const;
  const thanks = (
    <AppText
      role="heading"
      variant={isLarge ? 'display' : 'heading'}
      {...textProps}
    >
      {t('feelings.thanks')}
    </AppText>
  );

  return (
    <View
      style={[styles.stage, isLarge && styles.largeStage, isRow && styles.row]}
    >
      {!isRow && thanks}
      <HaloDisc
        diameter={diameter}
        haloWidth={isLarge ? spacing.md : spacing.sm}
      >
        {renderContent(diameter)}
      </HaloDisc>
      <View
        style={
          isRow
            ? [
                styles.sideTexts,
                { width: SIDE_TEXT_WIDTHS[isLarge ? 'large' : 'regular'] },
              ]
            : styles.stackedTexts
        }
      >
        {isRow && thanks}
        <View
          collapsable={false}
          aria-live="polite"
          style={[styles.sentence, isLarge && styles.largeSentence]}
        >
          {caption ? (
            <AppText
              variant={isLarge ? 'heading' : 'label'}
              color="textSecondary"
              {...textProps}
            >
              {caption}
            </AppText>
          ) : null}
          <AppText variant={isLarge ? 'hero' : 'display'} {...textProps}>
            {title}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', gap: spacing.sm, justifyContent: 'center' },
  largeStage: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.lg },
  stackedTexts: { alignSelf: 'stretch' },
  sideTexts: { flexShrink: 1, gap: spacing.md },
  // The minimum heights fit the caption, which an activity does not have.
  sentence: { justifyContent: 'center', minHeight: 54 },
  largeSentence: { minHeight: 74 },
});
