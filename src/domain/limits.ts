import type { BoardType, ItemRole } from './types';

export const MAX_BOARD_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 30;
export const MAX_PROFILE_NAME_LENGTH = 20;
export const MAX_NOTE_LENGTH = 500;

export const MIN_DURATION_SECONDS = 10;
export const MAX_DURATION_SECONDS = 120 * 60;

export const MAX_RECORDING_MS = 30_000;
export const MAX_IMAGE_PIXELS = 1024;

/** The roles that each board type holds, with the most items of each. */
export const MAX_ITEM_COUNTS: Record<
  BoardType,
  Partial<Record<ItemRole, number>>
> = {
  schedule: { step: 30, choice: 3 },
  waiting: { choice: 6 },
  feelings: { feeling: 24, size: 5, helper: 24 },
  scale: { feeling: 12, size: 5, helper: 11 },
};
