import { NO_PROGRESS } from '../schedule';
import type { BoardWithItems } from '../types';
import type { ArchiveContent } from './types';

/** The board alone, with nothing about the child who uses it. */
export function getSharedContent({
  board,
  items,
}: BoardWithItems): ArchiveContent {
  return {
    boards: [
      {
        ...board,
        profileId: null,
        sortIndex: 0,
        lastResetAt: null,
        rewardItemId: null,
      },
    ],
    items: items.map(item => ({ ...item, ...NO_PROGRESS })),
    profiles: [],
    feelingEntries: [],
    libraryItems: [],
    preferences: {},
  };
}
