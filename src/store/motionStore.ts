import { create } from 'zustand';

/** Mirrors the system's reduced motion setting. */
export const useMotionStore = create(() => ({ isReducedBySystem: false }));

export function setIsReducedBySystem(isReducedBySystem: boolean): void {
  useMotionStore.setState({ isReducedBySystem });
}
