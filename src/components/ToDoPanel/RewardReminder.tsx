import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BoardItem } from '../../domain/types';
import {
  createThemedStyles,
  fontScales,
  radii,
  spacing,
  touchTargets,
} from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

interface RewardReminderProps {
  reward: BoardItem;
  onPress(reward: BoardItem): void;
}

/** Keeps the reward in sight while the child works through the steps. */
export function RewardReminder({
  reward,
  onPress,
}: RewardReminderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={t('schedule.myRewardIs', { label: getSpokenLabel(reward) })}
      onPress={() => onPress(reward)}
      style={styles.reminder}
    >
      <Picture imageId={reward.imageId} size={46} />
      <View style={styles.texts}>
        <AppText
          variant="tiny"
          color="textSecondary"
          maxFontSizeMultiplier={fontScales.md}
        >
          {t('schedule.myReward')}
        </AppText>
        <AppText
          variant="captionStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={fontScales.md}
        >
          {reward.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  reminder: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    borderRadius: radii.lg,
    borderWidth: 1,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.sm,
    marginVertical: spacing.sm,
    minHeight: touchTargets.child,
    paddingLeft: spacing.sm,
    paddingRight: 12,
  },
  texts: { flexShrink: 1 },
}));
