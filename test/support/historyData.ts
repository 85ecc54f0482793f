import { subDays } from 'date-fns/subDays';
import { getStarterTemplate } from '../../src/assets/readyMadeBoards';
import type { BoardTemplate } from '../../src/domain/boardTemplate';
import type { FeelingEntry } from '../../src/domain/types';
import type { Services } from '../../src/services';
import { createId } from '../../src/utils/createId';
import { getDefaultNow } from './testPhone';

const BOARD_NAMES = { feelings: 'My feelings', scale: 'Check in' };

type FeelingsBoardType = keyof typeof BOARD_NAMES;

export const SAD_ENTRY = { feelingLabel: 'Sad', size: 2 };

/** An entry from `dayCount` days before the test phone's default time. */
export function createOldEntry(
  dayCount: number,
  fields: Partial<FeelingEntry> = {},
): Partial<FeelingEntry> {
  return { ...fields, createdAt: subDays(getDefaultNow(), dayCount).getTime() };
}

export function buildFeelingsBoard(type: FeelingsBoardType): BoardTemplate {
  const { options, items } = getStarterTemplate(type, true);
  return { options: { ...options, name: BOARD_NAMES[type] }, items };
}

/** Creates a stock board with `entries`, which default to "Angry, 4 of 5" now, and returns its id. */
export async function seedHistory(
  services: Services,
  profileId: string,
  entries: Partial<FeelingEntry>[],
  type: FeelingsBoardType = 'feelings',
): Promise<string> {
  const boardId = await services.boards.createBoard(
    profileId,
    buildFeelingsBoard(type),
  );
  const rows = entries.map((fields): FeelingEntry => ({
    id: createId(),
    boardId,
    profileId,
    feelingItemId: 'feeling',
    feelingLabel: 'Angry',
    feelingImageId: 'stock:image:angry',
    size: 4,
    sizeLevels: 5,
    helperItemId: null,
    helperLabel: null,
    helperImageId: null,
    note: '',
    createdAt: Date.now(),
    ...fields,
  }));
  await services.database.write(repositories =>
    repositories.entries.insert(rows),
  );
  return boardId;
}
