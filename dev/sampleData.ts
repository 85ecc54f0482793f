import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import {
  getReadyMadeBoards,
  getStarterTemplate,
} from '../src/assets/readyMadeBoards';
import { filterByRole } from '../src/domain/boardTemplate';
import { getAvatarImageId } from '../src/domain/avatars';
import type {
  BoardType,
  BoardWithItems,
  FeelingEntry,
} from '../src/domain/types';
import type { Services } from '../src/services';
import { requireBoard } from '../src/services/boardService';
import { createId } from '../src/utils/createId';

export type SampleBoardIds = Record<BoardType, string>;

const HISTORY_DAY_COUNT = 21;

/** Uneven on purpose, and of coprime lengths, so that the charts show varied patterns. */
const ENTRY_HOURS_BY_DAY = [[8, 16], [16], [7, 12, 18], [15, 19], [17]];
const FEELING_INDEXES = [0, 3, 2, 0, 6, 3, 7, 0, 1, 2, 10, 3, 5];
const SIZES = [3, 4, 5, 2, 3, 4, 1];
const HELPER_INDEXES = [0, 2, 0, null, 3, 1, 0, 4];
const NOTES = [
  '',
  '',
  '',
  'After the school bus.',
  '',
  '',
  '',
  '',
  'Slept badly.',
];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Three weeks of entries that end yesterday. */
function buildSampleEntries(
  { board, items }: BoardWithItems,
  now: number,
): FeelingEntry[] {
  const timestamps = Array.from({ length: HISTORY_DAY_COUNT }, (_, dayIndex) =>
    getCyclicItem(ENTRY_HOURS_BY_DAY, dayIndex).map(hour =>
      setHours(subDays(now, dayIndex + 1), hour).getTime(),
    ),
  ).flat();
  return timestamps.map((createdAt, index) => {
    const feeling = getCyclicItem(
      filterByRole(items, 'feeling'),
      getCyclicItem(FEELING_INDEXES, index),
    );
    const helperIndex = getCyclicItem(HELPER_INDEXES, index);
    const helper =
      helperIndex === null
        ? null
        : getCyclicItem(filterByRole(items, 'helper'), helperIndex);
    return {
      id: createId(),
      boardId: board.id,
      profileId: board.profileId,
      feelingItemId: feeling.id,
      feelingLabel: feeling.label,
      feelingImageId: feeling.imageId,
      size: getCyclicItem(SIZES, index),
      sizeLevels: board.sizeLevels,
      helperItemId: helper?.id ?? null,
      helperLabel: helper?.label ?? null,
      helperImageId: helper?.imageId ?? null,
      note: getCyclicItem(NOTES, index),
      createdAt,
    };
  });
}

export async function createSampleBoards(
  services: Services,
  profileId: string,
  now: number,
): Promise<SampleBoardIds> {
  function createStarterBoard(type: BoardType, name: string): Promise<string> {
    const { options, items } = getStarterTemplate(type, true);
    return services.boards.createBoard(profileId, {
      options: { ...options, name },
      items,
    });
  }

  const boardIds = {
    schedule: await createStarterBoard('schedule', 'Morning routine'),
    waiting: await createStarterBoard('waiting', 'Waiting for dinner'),
    feelings: await createStarterBoard('feelings', 'How I feel'),
    scale: await createStarterBoard('scale', 'Quick check-in'),
  };
  await services.database.write(async repositories => {
    const feelingsBoard = await requireBoard(repositories, boardIds.feelings);
    await repositories.entries.insert(buildSampleEntries(feelingsBoard, now));
  });
  return boardIds;
}

export async function createSampleChild(services: Services): Promise<string> {
  const profileId = await services.profiles.saveProfile(null, {
    name: 'Sam',
    imageId: getAvatarImageId('panda'),
    isVoiceEnabled: true,
    isMotionReduced: false,
    isCountdownVisible: true,
  });
  for (const template of getReadyMadeBoards().filter(
    ({ key }) => key === 'bedtime' || key === 'carRide',
  )) {
    await services.boards.createBoard(profileId, template);
  }
  return profileId;
}
