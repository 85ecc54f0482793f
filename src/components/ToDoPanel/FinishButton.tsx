import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardItem } from '../../domain/types';
import { createThemedStyles, radii, touchTargets, useTheme } from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { StaticIcon } from '../StaticIcon';
import { Touchable } from '../Touchable';

interface FinishButtonProps {
  step: BoardItem;
  isCurrent?: boolean;
  onFinish(step: BoardItem): void;
}

export const CURRENT_FINISH_BUTTON_SIZE = 76;

export function FinishButton({
  step,
  isCurrent = false,
  onFinish,
}: FinishButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      label={t('schedule.finishStep', { label: getSpokenLabel(step) })}
      onPress={() => onFinish(step)}
      style={[styles.button, isCurrent ? styles.current : styles.later]}
    >
      <StaticIcon
        icon={Check}
        color={isCurrent ? colors.onAccent : colors.textSecondary}
        size={isCurrent ? 40 : 30}
        strokeWidth={2.8}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    justifyContent: 'center',
  },
  current: {
    backgroundColor: colors.accent,
    height: CURRENT_FINISH_BUTTON_SIZE,
    width: CURRENT_FINISH_BUTTON_SIZE,
  },
  later: {
    borderColor: colors.borderStrong,
    borderWidth: 2,
    height: touchTargets.child,
    width: touchTargets.child,
  },
}));
