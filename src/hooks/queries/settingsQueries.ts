import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Settings } from '../../domain/types';
import { useServices } from '../useServices';
import { settingsKeys } from './queryKeys';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  const settings = useContext(SettingsContext);
  if (!settings) {
    throw new Error('useSettings was called outside SettingsProvider');
  }
  return settings;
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
