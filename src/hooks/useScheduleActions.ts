import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  getDoneProgress,
  NO_PROGRESS,
  SKIPPED_PROGRESS,
} from '../domain/schedule';
import { getStockAudioId } from '../domain/stockIds';
import type { BoardItem } from '../domain/types';
import { requestConfirmation } from '../store/confirmationStore';
import { getSpokenLabel } from '../utils/getSpokenLabel';
import { useScheduleMutations } from './queries/scheduleQueries';
import { useAdultAction } from './useLock';
import { useServices } from './useServices';
import { useTapGuard } from './useTapGuard';
import type { PlayVoice } from './useVoice';

export interface ScheduleActions {
  speakItem(item: BoardItem): void;
  chooseReward(reward: BoardItem): void;
  finishStep(step: BoardItem): void;
  /** Finishes `step` once the child has seen its check mark, which `showCheckMark` fills. */
  checkStep(step: BoardItem, showCheckMark: () => void): void;
  /** A child may undo a done step; only an adult may undo "Not today". */
  undoStep(step: BoardItem): void;
  /** Asks for no code, like `skipStep`: the caller has authorized the adult. */
  restoreStep(step: BoardItem): void;
  skipStep(step: BoardItem): void;
  resetSchedule(): void;
}

const CHECK_MARK_DURATION_MS = 150;

/** The result is stable, so that finishing one step does not re-render the others. */
export function useScheduleActions(
  boardId: string,
  playVoice: PlayVoice,
): ScheduleActions {
  const { t } = useTranslation();
  const { clock } = useServices().adapters;
  const mutations = useScheduleMutations(boardId);
  // A check mark can appear under the finger that tapped the board on Home.
  const guardTap = useTapGuard({ isActiveOnMount: true });
  const runAsAdult = useAdultAction();

  return useMemo(() => {
    function markDone(step: BoardItem): void {
      mutations.setStepProgress({
        stepId: step.id,
        progress: getDoneProgress(clock.getTime()),
      });
      AccessibilityInfo.announceForAccessibility(
        t('schedule.stepDone', { label: getSpokenLabel(step) }),
      );
    }
    function restoreStep(step: BoardItem): void {
      mutations.setStepProgress({ stepId: step.id, progress: NO_PROGRESS });
    }
    return {
      speakItem: item =>
        playVoice(
          item.audioId,
          item.isSkipped ? getStockAudioId('prompt_not_today') : null,
        ),
      chooseReward: reward => guardTap(() => mutations.chooseReward(reward.id)),
      finishStep: step => guardTap(() => markDone(step)),
      checkStep: (step, showCheckMark) =>
        guardTap(() => {
          showCheckMark();
          setTimeout(() => markDone(step), CHECK_MARK_DURATION_MS);
        }),
      undoStep: step =>
        step.isSkipped
          ? runAsAdult(() => restoreStep(step))
          : restoreStep(step),
      restoreStep,
      skipStep: step =>
        mutations.setStepProgress({
          stepId: step.id,
          progress: SKIPPED_PROGRESS,
        }),
      resetSchedule: () =>
        runAsAdult(() =>
          requestConfirmation({
            icon: RotateCcw,
            title: t('schedule.resetTitle'),
            message: t('schedule.resetMessage'),
            confirmLabel: t('schedule.resetConfirm'),
            onConfirm: mutations.resetSchedule,
          }),
        ),
    };
  }, [clock, guardTap, mutations, runAsAdult, playVoice, t]);
}
