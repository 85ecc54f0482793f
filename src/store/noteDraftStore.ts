import { create } from 'zustand';
import type { FeelingEntry } from '../domain/types';

interface NoteDraft {
  /** Null while no note is being edited. */
  entry: FeelingEntry | null;
  text: string;
}

/** Outlives the History screen, which is unmounted while the app is locked. */
export const useNoteDraftStore = create<NoteDraft>(() => ({
  entry: null,
  text: '',
}));

export function openNoteDraft(entry: FeelingEntry): void {
  useNoteDraftStore.setState({ entry, text: entry.note });
}

export function closeNoteDraft(): void {
  useNoteDraftStore.setState({ entry: null, text: '' });
}
