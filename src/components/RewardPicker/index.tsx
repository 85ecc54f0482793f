import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getStockAudioId } from '../../domain/stockIds';
import type { BoardItem } from '../../domain/types';
import { type Layout, useLayout } from '../../hooks/useLayout';
import type { PlayVoice } from '../../hooks/useVoice';
import { fontScales, maxWidths, spacing, typography } from '../../theme';
import { clampToInteger } from '../../utils/clampToInteger';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { PictureCard } from '../PictureCard';
import { PlayerFrame } from '../PlayerFrame';

interface RewardPickerProps {
  title: string;
  rewards: readonly BoardItem[];
  playVoice: PlayVoice;
  onChoose(reward: BoardItem): void;
}

const MIN_PICTURE_SIZE = 56;
const MAX_PICTURE_SIZE = 220;
/** The height of the app bar, the title, the button and the gaps. */
const CHROME_HEIGHTS = { short: 220, regular: 260, large: 330 };
const CARD_PADDING_HEIGHT = 52;

/** The largest size with which `rowCount` rows of cards show without scrolling. */
function getPictureSize(
  { height, fontScale, isWide, isShort }: Layout,
  rowCount: number,
): number {
  const tallChromeHeight = CHROME_HEIGHTS[isWide ? 'large' : 'regular'];
  const rowHeight =
    (height - (isShort ? CHROME_HEIGHTS.short : tallChromeHeight)) / rowCount;
  const size =
    rowHeight - CARD_PADDING_HEIGHT - typography.label.lineHeight * fontScale;
  return clampToInteger(size, MIN_PICTURE_SIZE, MAX_PICTURE_SIZE);
}

/** Comes before the first step of a schedule that offers several rewards. */
export function RewardPicker({
  title,
  rewards,
  playVoice,
  onChoose,
}: RewardPickerProps): ReactNode {
  const { t } = useTranslation();
  const layout = useLayout();
  const { isLarge, isWideLandscape: isRow } = layout;
  const [selectedReward, setSelectedReward] = useState<BoardItem | null>(null);
  const pictureSize = getPictureSize(layout, isRow ? 1 : rewards.length);

  useEffect(
    () => playVoice(getStockAudioId('prompt_pick_reward')),
    [playVoice],
  );

  function selectReward(reward: BoardItem): void {
    setSelectedReward(reward);
    playVoice(reward.audioId);
  }

  const footer = (
    <Button
      isIconTrailing
      size="child"
      label={t('schedule.begin')}
      icon={ArrowRight}
      isDisabled={!selectedReward}
      onPress={() => selectedReward && onChoose(selectedReward)}
    />
  );
  return (
    <PlayerFrame isScrollable title={title} footer={footer}>
      <View
        style={[
          styles.content,
          isLarge && styles.largeContent,
          !isRow && styles.column,
        ]}
      >
        <AppText
          role="heading"
          variant={isLarge ? 'hero' : 'display'}
          maxFontSizeMultiplier={fontScales.md}
          align="center"
        >
          {t('schedule.pickReward')}
        </AppText>
        <Grid columnCount={isRow ? rewards.length : 1}>
          {rewards.map(reward => (
            <PictureCard
              key={reward.id}
              label={reward.label}
              imageId={reward.imageId}
              pictureSize={pictureSize}
              isSelected={reward.id === selectedReward?.id}
              onPress={() => selectReward(reward)}
              style={styles.card}
            />
          ))}
        </Grid>
      </View>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, justifyContent: 'center' },
  largeContent: { gap: spacing.xl },
  column: {
    alignSelf: 'center',
    maxWidth: maxWidths.column - 2 * spacing.md,
    width: '100%',
  },
  card: { flexGrow: 1, paddingVertical: spacing.md },
});
