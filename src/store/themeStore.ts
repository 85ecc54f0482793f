import { create } from 'zustand';
import type { ThemePreference } from '../domain/types';

/** Mirrors `Settings.theme`, because the theme must exist before the database opens. */
export const useThemeStore = create<{ preference: ThemePreference }>(() => ({
  preference: 'system',
}));
