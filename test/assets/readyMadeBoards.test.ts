import {
  getDefaultSizeItems,
  getReadyMadeBoards,
  getStarterTemplate,
} from '../../src/assets/readyMadeBoards';
import { getStockAudioAsset, getStockImageAsset } from '../../src/assets/stock';
import {
  MAX_BOARD_NAME_LENGTH,
  MAX_DURATION_SECONDS,
  MAX_ITEM_COUNTS,
  MIN_DURATION_SECONDS,
} from '../../src/domain/limits';
import { getStockKey } from '../../src/domain/stockIds';
import { BOARD_TYPES, ITEM_ROLES } from '../../src/domain/types';

const readyMadeBoards = getReadyMadeBoards();
const starterBoards = BOARD_TYPES.map(type => ({
  key: `${type} starter`,
  ...getStarterTemplate(type, true),
}));

function getLabels({ items }, role) {
  return items.filter(item => item.role === role).map(item => item.label);
}

function findBoard(key) {
  return readyMadeBoards.find(board => board.key === key);
}

describe.each([...readyMadeBoards, ...starterBoards])(
  'template $key',
  template => {
    const { options, items } = template;

    it('stays within the item limits of its type', () => {
      const overfullRoles = ITEM_ROLES.filter(
        role =>
          getLabels(template, role).length >
          (MAX_ITEM_COUNTS[options.type][role] ?? 0),
      );

      expect(overfullRoles).toEqual([]);
    });

    it('refers only to bundled pictures', () => {
      const imageIds = [
        options.coverImageId,
        options.waitImageId,
        options.finishImageId,
        ...items.map(item => item.imageId),
      ];

      expect(
        imageIds.filter(
          id => id !== null && getStockImageAsset(getStockKey(id)) === null,
        ),
      ).toEqual([]);
    });

    it('has a label and a bundled clip for every item', () => {
      expect(
        items.filter(
          item =>
            item.label === '' ||
            getStockAudioAsset(getStockKey(item.audioId)) === null,
        ),
      ).toEqual([]);
    });
  },
);

describe('getReadyMadeBoards', () => {
  it('returns at least 16 boards with distinct keys', () => {
    expect(
      new Set(readyMadeBoards.map(board => board.key)).size,
    ).toBeGreaterThanOrEqual(16);
  });

  it('keeps names within the length limit', () => {
    const names = readyMadeBoards.map(board => board.options.name);

    expect(
      names.filter(name => name === '' || name.length > MAX_BOARD_NAME_LENGTH),
    ).toEqual([]);
  });

  it.each(['waitingRoom', 'carRide'])(
    'gives %s a duration within the limits',
    key => {
      const { waitSeconds } = findBoard(key).options;

      expect(waitSeconds).toBeGreaterThanOrEqual(MIN_DURATION_SECONDS);
      expect(waitSeconds).toBeLessThanOrEqual(MAX_DURATION_SECONDS);
    },
  );

  it.each([
    ['schoolMorning', 'daily'],
    ['bedtime', 'daily'],
    ['dentist', 'manual'],
  ])('gives %s the reset policy %s', (key, expectedPolicy) => {
    expect(findBoard(key).options.resetPolicy).toBe(expectedPolicy);
  });
});

describe('getStarterTemplate', () => {
  it.each(['schedule', 'waiting'])(
    'leaves a %s board without stock items empty',
    type => {
      expect(getStarterTemplate(type, false).items).toEqual([]);
    },
  );

  it.each(['feelings', 'scale'])(
    'gives a %s board without stock items only its five sizes',
    type => {
      expect(getStarterTemplate(type, false).items).toEqual(
        getDefaultSizeItems(5),
      );
    },
  );

  it('gives a waiting board five minutes and no pictures', () => {
    expect(getStarterTemplate('waiting', true).options).toMatchObject({
      waitSeconds: 300,
      waitImageId: null,
      finishImageId: null,
    });
  });

  it('includes body states and "Not sure" among the stock feelings', () => {
    expect(getLabels(getStarterTemplate('feelings', true), 'feeling')).toEqual(
      expect.arrayContaining([
        'Tired',
        'Hungry',
        'Hurt',
        'Too loud',
        'Not sure',
      ]),
    );
  });
});

describe('getDefaultSizeItems', () => {
  it.each([
    [3, ['Small', 'Medium', 'Big']],
    [5, ['Tiny', 'Small', 'Medium', 'Big', 'Very big']],
  ])(
    'names %i levels from smallest to largest',
    (sizeLevels, expectedLabels) => {
      expect(getDefaultSizeItems(sizeLevels).map(item => item.label)).toEqual(
        expectedLabels,
      );
    },
  );
});

test('each ready-made board has a board picture of its own', () => {
  const coverIds = readyMadeBoards.flatMap(
    ({ options }) => options.coverImageId ?? [],
  );

  expect(new Set(coverIds).size).toBe(readyMadeBoards.length);
});
