import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getStockAudioId } from '../../domain/stockIds';
import type { BoardItem } from '../../domain/types';
import { useLayout } from '../../hooks/useLayout';
import type { PlayVoice } from '../../hooks/useVoice';
import { spacing } from '../../theme';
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

/** Comes before the first step of a schedule that offers several rewards. */
export function RewardPicker({
  title,
  rewards,
  playVoice,
  onChoose,
}: RewardPickerProps): ReactNode {
  const { t } = useTranslation();
  const { height, isWide, isShort } = useLayout();
  const [selectedReward, setSelectedReward] = useState<BoardItem | null>(null);
  const pictureSize = Math.round(
    isWide ? Math.min(height * 0.26, 180) : (height * 0.36) / rewards.length,
  );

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
      <View style={styles.content}>
        <AppText
          role="heading"
          variant={isShort ? 'title' : 'display'}
          align="center"
        >
          {t('schedule.pickReward')}
        </AppText>
        <Grid columnCount={isWide ? rewards.length : 1}>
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
  card: { flexGrow: 1, paddingVertical: spacing.md },
});
