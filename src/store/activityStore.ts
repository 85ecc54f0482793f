import { create } from 'zustand';

/** Tells the idle timeout that an adult is still using the app. */
export const useActivityStore = create(() => ({
  activityCount: 0,
  isPlayerFocused: false,
}));

/** Input in a player is the child's, so it does not count. */
export function recordActivity(): void {
  const { activityCount, isPlayerFocused } = useActivityStore.getState();
  if (!isPlayerFocused) {
    useActivityStore.setState({ activityCount: activityCount + 1 });
  }
}

export function setIsPlayerFocused(isPlayerFocused: boolean): void {
  useActivityStore.setState({ isPlayerFocused });
}
