import {
  type UseMutationResult,
  useMutation,
  useSuspenseQuery,
} from '@tanstack/react-query';
import type { Settings } from '../../domain/types';
import { useServices } from '../useServices';
import { settingsKeys } from './queryKeys';

/** Loaded at launch, so it never suspends. */
export function useSettings(): Settings {
  const { settings } = useServices();
  return useSuspenseQuery({
    queryKey: settingsKeys.all,
    queryFn: settings.getSettings,
  }).data;
}

export function useUpdateSettings(): UseMutationResult<
  void,
  Error,
  Partial<Settings>
> {
  const { settings } = useServices();
  return useMutation({
    mutationFn: changes => settings.updateSettings(changes),
    meta: { invalidates: [settingsKeys.all] },
  });
}
