import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { SizeOption } from '../../domain/feelingSelection';
import { normalizeSize } from '../../domain/feelingStatistics';
import type { SelectionStore } from '../../store/feelingSelectionStore';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import type { MeterLayout } from '../../utils/feelingLayout';
import { formatSize } from '../../utils/feelingOptions';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

interface SizeMeterProps {
  store: SelectionStore;
  options: readonly SizeOption[];
  layout: MeterLayout;
  onSelect(option: SizeOption): void;
}

const BAR_GAP = 6;
const MIN_BAR_HEIGHT = 48;
const SHORTEST_BAR_RATIO = 0.34;
const SMALLEST_FACE_RATIO = 0.42;
/** The part of a bar that its padding and its number take. */
const NUMBER_HEIGHT = 32;
const WIDE_BAR_WIDTH = 90;
/** The bars cannot wrap, so their text grows less than other text. */
const MAX_TEXT_SCALE = 1.2;

function interpolate(
  smallest: number,
  largest: number,
  { size, sizeLevels }: SizeOption,
): number {
  return Math.round(
    smallest + ((largest - smallest) * (size - 1)) / (sizeLevels - 1),
  );
}

function SizeBar({
  store,
  option,
  layout,
  onSelect,
}: Omit<SizeMeterProps, 'options'> & { option: SizeOption }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSelected = useStore(store, ({ size }) => size?.size === option.size);
  const faceImageId = useStore(
    store,
    ({ feeling }) => feeling?.imageId ?? null,
  );

  const barWidth = layout.width / option.sizeLevels - BAR_GAP;
  const shortestHeight = Math.max(
    MIN_BAR_HEIGHT,
    layout.height * SHORTEST_BAR_RATIO,
  );
  const largestFace = Math.min(
    barWidth - spacing.sm,
    layout.height - NUMBER_HEIGHT,
  );
  const smallestFace = Math.min(
    largestFace * SMALLEST_FACE_RATIO,
    shortestHeight - NUMBER_HEIGHT,
  );
  const faceSize = interpolate(smallestFace, largestFace, option);
  const bar = {
    height: interpolate(shortestHeight, layout.height, option),
    backgroundColor: colors.sizeLevels[normalizeSize(option, 5) - 1],
  };

  return (
    <Touchable
      role="radio"
      label={formatSize(option)}
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      style={styles.level}
    >
      <View style={[styles.track, { height: layout.height }]}>
        <View style={[styles.bar, bar, isSelected && styles.selected]}>
          {faceImageId === null ? (
            <View style={[styles.dot, { width: faceSize, height: faceSize }]} />
          ) : (
            <Picture imageId={faceImageId} size={faceSize} tile="never" />
          )}
          <AppText
            variant="label"
            color="onTile"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {option.size}
          </AppText>
          {isSelected && <Badge icon={Check} />}
        </View>
      </View>
      <AppText
        variant={barWidth >= WIDE_BAR_WIDTH ? 'label' : 'tiny'}
        align="center"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {option.label}
      </AppText>
    </Touchable>
  );
}

/** Shows each size by the height of a bar and by the size of the chosen feeling's face. */
export function SizeMeter({ options, ...barProps }: SizeMeterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('feelings.questions.size')}
      style={[styles.meter, { width: barProps.layout.width }]}
    >
      {options.map(option => (
        <SizeBar key={option.size} option={option} {...barProps} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  meter: { alignSelf: 'center', flexDirection: 'row', gap: BAR_GAP },
  level: { borderRadius: radii.lg, flex: 1, gap: spacing.xs },
  track: { justifyContent: 'flex-end' },
  bar: {
    alignItems: 'center',
    borderRadius: radii.lg,
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
    paddingTop: spacing.sm,
  },
  // The bars are light in both themes, so the ring has a dark inner edge.
  selected: {
    boxShadow: `inset 0px 0px 0px 2px ${colors.onTile}, 0px 0px 0px 2px ${colors.contrast}`,
  },
  dot: { backgroundColor: colors.tileBadge, borderRadius: radii.round },
}));
