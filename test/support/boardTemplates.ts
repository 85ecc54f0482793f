import { getStarterTemplate } from '../../src/assets/readyMadeBoards';
import { getStockContent } from '../../src/assets/stock/stockContent';
import type { BoardTemplate } from '../../src/domain/boardTemplate';
import type {
  BoardOptions,
  ItemOptions,
  ItemRole,
} from '../../src/domain/types';

export const STEP_KEYS = ['wake_up', 'breakfast', 'brush_teeth'];

export function buildStockItems(role: ItemRole, keys: string[]): ItemOptions[] {
  return keys.map(key => ({
    ...getStockContent(key),
    role,
    durationSeconds: null,
  }));
}

/** A schedule named "Morning" with the steps Wake up, Breakfast and Brush teeth. */
export function buildSchedule(
  options: Partial<BoardOptions> = {},
  items = buildStockItems('step', STEP_KEYS),
): BoardTemplate {
  return {
    options: {
      ...getStarterTemplate('schedule', false).options,
      name: 'Morning',
      ...options,
    },
    items,
  };
}

/** `buildSchedule`'s default steps, with the stock items of `rewardKeys` as rewards. */
export function buildRewardSchedule(
  rewardKeys: string[],
  options: Partial<BoardOptions> = {},
): BoardTemplate {
  return buildSchedule(options, [
    ...buildStockItems('step', STEP_KEYS),
    ...buildStockItems('choice', rewardKeys),
  ]);
}

/** The options of a second child. */
export const FOX = {
  name: 'Fox',
  imageId: null,
  isVoiceEnabled: true,
  isMotionReduced: false,
  isCountdownVisible: true,
};
