import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { runDetached } from '../utils/logError';
import { boardKeys } from './queries/queryKeys';
import { useServices } from './useServices';

/** Returns a function that resets the "Start fresh each day" boards that are due. */
export function useDailyResetCheck(): () => void {
  const { schedules } = useServices();
  const queryClient = useQueryClient();
  return useCallback(() => {
    async function applyDailyResets(): Promise<void> {
      if (await schedules.applyDailyResets()) {
        await queryClient.invalidateQueries({ queryKey: boardKeys.all });
      }
    }
    runDetached('applyDailyResets', applyDailyResets());
  }, [schedules, queryClient]);
}
