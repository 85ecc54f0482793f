import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardItem } from '../../domain/types';
import type { ScheduleActions } from '../../hooks/useScheduleActions';
import { createThemedStyles, radii, touchTargets, useTheme } from '../../theme';
import { getSpokenLabel } from '../../utils/getSpokenLabel';
import { StaticIcon } from '../StaticIcon';
import { Touchable } from '../Touchable';

interface FinishButtonProps {
  step: BoardItem;
  isCurrent?: boolean;
  onCheck: ScheduleActions['checkStep'];
}

export const CURRENT_FINISH_BUTTON_SIZE = 76;
/** Clears the mark of a step that stays, because its write failed. */
const MAX_CHECKED_MS = 500;

export function FinishButton({
  step,
  isCurrent = false,
  onCheck,
}: FinishButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [checkedStepId, setCheckedStepId] = useState<string | null>(null);
  const isChecked = checkedStepId === step.id;

  useEffect(() => {
    if (checkedStepId === null) {
      return undefined;
    }
    const timeout = setTimeout(() => setCheckedStepId(null), MAX_CHECKED_MS);
    return () => clearTimeout(timeout);
  }, [checkedStepId]);

  const uncheckedColor = isCurrent ? colors.onAccent : colors.textSecondary;
  return (
    <Touchable
      role="button"
      label={t('schedule.finishStep', { label: getSpokenLabel(step) })}
      aria-busy={isChecked}
      onPress={() => onCheck(step, () => setCheckedStepId(step.id))}
      style={[
        styles.button,
        isCurrent ? styles.current : styles.later,
        isChecked && styles.checked,
      ]}
    >
      <StaticIcon
        icon={Check}
        color={isChecked ? colors.onSuccess : uncheckedColor}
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
  checked: { backgroundColor: colors.success, borderColor: colors.success },
}));
