import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { StepProgress } from '../../domain/schedule';
import type { BoardWithItems } from '../../domain/types';
import { useServices } from '../useServices';
import { boardKeys } from './queryKeys';

interface ScheduleMutations {
  /** Shows at once, and is taken back if the write fails. */
  setStepProgress(change: { stepId: string; progress: StepProgress }): void;
  chooseReward(rewardItemId: string): void;
  resetSchedule(): void;
}

export function useScheduleMutations(boardId: string): ScheduleMutations {
  const { schedules } = useServices();
  const queryClient = useQueryClient();
  const queryKey = boardKeys.detail(boardId);

  const { mutate: setStepProgress } = useMutation<
    void,
    Error,
    { stepId: string; progress: StepProgress }
  >({
    mutationFn: ({ stepId, progress }) =>
      schedules.setStepProgress(stepId, progress),
    async onMutate({ stepId, progress }) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<BoardWithItems | null>(
        queryKey,
        content =>
          content && {
            ...content,
            items: content.items.map(item =>
              item.id === stepId ? { ...item, ...progress } : item,
            ),
          },
      );
    },
    onError: () => queryClient.invalidateQueries({ queryKey }),
    meta: { invalidates: [boardKeys.lists] },
  });
  const { mutate: chooseReward } = useMutation({
    mutationFn: (rewardItemId: string) =>
      schedules.chooseReward(boardId, rewardItemId),
    meta: { invalidates: [queryKey] },
  });
  const { mutate: resetSchedule } = useMutation({
    mutationFn: () => schedules.resetSchedule(boardId),
    meta: { invalidates: [boardKeys.all] },
  });

  return useMemo(
    () => ({ setStepProgress, chooseReward, resetSchedule }),
    [setStepProgress, chooseReward, resetSchedule],
  );
}
