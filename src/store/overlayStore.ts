import type { ReactNode } from 'react';
import { create } from 'zustand';

interface OverlayEntry {
  id: string;
  content: ReactNode;
  /** Keeps the entry above all others, whenever they open. */
  isUrgent: boolean;
  onClose(): void;
}

/** `entries` are in the order in which they opened. */
export const useOverlayStore = create<{ entries: OverlayEntry[] }>(() => ({
  entries: [],
}));

export function putOverlay(entry: OverlayEntry): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.some(({ id }) => id === entry.id)
      ? entries.map(other => (other.id === entry.id ? entry : other))
      : [...entries, entry],
  }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.filter(entry => entry.id !== id),
  }));
}
