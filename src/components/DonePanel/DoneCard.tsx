import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardItem } from '../../domain/types';
import type { ScheduleActions } from '../../hooks/useScheduleActions';
import { createThemedStyles, fontScales, radii, spacing } from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { StepPicture } from '../StepPicture';
import { Touchable } from '../Touchable';

interface DoneCardProps {
  step: BoardItem;
  isLarge: boolean;
  actions: ScheduleActions;
}

export const SMALL_CARD = { height: 86, width: 88 };
export const LARGE_CARD = { height: 138, width: 128 };

export const DoneCard = memo(function DoneCardContent({
  step,
  isLarge,
  actions,
}: DoneCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={t(step.isSkipped ? 'schedule.skippedStep' : 'schedule.stepDone', {
        label: getSpokenLabel(step),
      })}
      accessibilityActions={[{ name: 'undo', label: t('schedule.putBack') }]}
      onAccessibilityAction={() => actions.undoStep(step)}
      onPress={() => actions.speakItem(step)}
      onLongPress={() => actions.undoStep(step)}
      style={[styles.card, isLarge ? styles.large : styles.small]}
    >
      <StepPicture step={step} size={isLarge ? 80 : 48} />
      {step.label !== '' && (
        <AppText
          variant={isLarge ? 'label' : 'captionStrong'}
          align="center"
          numberOfLines={isLarge ? undefined : 1}
          maxFontSizeMultiplier={fontScales.md}
          style={[styles.label, step.isSkipped && styles.struck]}
        >
          {step.label}
        </AppText>
      )}
      {step.done && <Badge icon={Check} tone="success" />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.md,
    borderWidth: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    padding: spacing.sm - 1,
  },
  small: {
    maxWidth: 300,
    minHeight: SMALL_CARD.height,
    minWidth: SMALL_CARD.width,
  },
  large: { minHeight: LARGE_CARD.height, width: LARGE_CARD.width },
  label: { alignSelf: 'stretch' },
  struck: { textDecorationLine: 'line-through' },
}));
