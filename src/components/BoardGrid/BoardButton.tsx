import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardSummary } from '../../domain/types';
import { useCurrentProfile } from '../../hooks/queries/profileQueries';
import { useRemainingSeconds, useTimer } from '../../hooks/useTimer';
import { createThemedStyles, getCardStyle, spacing } from '../../theme';
import { getBoardStatus } from '../../utils/getBoardStatus';
import { getTimerStatusText } from '../../utils/getTimerStatusText';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface BoardButtonProps {
  board: BoardSummary;
  onOpen(): void;
  onEdit(): void;
  /** The picture and the name. A timer's tick does not render them. */
  children: ReactNode;
}

/** The pressable card, which ends in the status line: the time left, or the progress. */
export function BoardButton({
  board,
  onOpen,
  onEdit,
  children,
}: BoardButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCountdownVisible } = useCurrentProfile();
  const timer = useTimer(board.id);
  const remainingSeconds = useRemainingSeconds(timer, useIsFocused());
  const isIdle = timer.state === 'idle';
  const status = isIdle
    ? getBoardStatus(board)
    : getTimerStatusText(
        timer.state,
        isCountdownVisible ? remainingSeconds : null,
      );

  return (
    <Touchable
      role="button"
      label={board.name}
      detail={status}
      accessibilityActions={[{ name: 'edit', label: t('common.edit') }]}
      onAccessibilityAction={onEdit}
      onPress={onOpen}
      onLongPress={onEdit}
      style={styles.card}
    >
      {children}
      <AppText
        variant={isIdle ? 'caption' : 'captionStrong'}
        color={isIdle ? 'textSecondary' : 'timer'}
        style={styles.status}
      >
        {status}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { ...getCardStyle(colors), flexGrow: 1, padding: 5 },
  status: { paddingBottom: spacing.xs + 2, paddingHorizontal: spacing.sm },
}));
