import fc from 'fast-check';
import {
  getDefaultSizeItems,
  getStarterTemplate,
} from '../../src/assets/readyMadeBoards';
import {
  createBoardValues,
  getActiveItems,
  getSizeShadeIndex,
  upsertItem,
} from '../../src/domain/boardDraft';
import { createId } from '../../src/utils/createId';
import { buildStockItems } from '../support/boardTemplates';

function createValues(type, changes = {}, items = []) {
  const options = { ...getStarterTemplate(type, false).options, ...changes };
  return createBoardValues(
    { options, items },
    getDefaultSizeItems(5),
    createId,
  );
}

function getLabels(items) {
  return items.map(item => item.label);
}

test.each([3, 5] as const)(
  'a board of %i levels with no size items gets the default ones',
  sizeLevels => {
    const values = createValues('feelings', { sizeLevels });

    expect(getActiveItems(values, 'size')).toMatchObject(
      getDefaultSizeItems(sizeLevels),
    );
  },
);

test.each([
  [3, [0, 2, 4]],
  [5, [0, 1, 2, 3, 4]],
] as const)('%i sizes have the shades %j', (sizeLevels, expectedIndexes) => {
  const values = createValues('feelings', { sizeLevels });

  expect(
    getActiveItems(values, 'size').map(({ id }) =>
      getSizeShadeIndex(values, id),
    ),
  ).toEqual(expectedIndexes);
});

test('three own sizes become the middle of five', () => {
  const sizeItems = getDefaultSizeItems(3).map((item, index) => ({
    ...item,
    label: `Own ${index}`,
  }));

  const values = createValues('scale', { sizeLevels: 3 }, sizeItems);

  expect(getLabels(values.items.size)).toEqual([
    'Tiny',
    'Own 0',
    'Own 1',
    'Own 2',
    'Very big',
  ]);
});

test('a schedule has no size items', () => {
  expect(getActiveItems(createValues('schedule'), 'size')).toEqual([]);
});

test('upsertItem keeps the first six distinct choices of a waiting board', () => {
  const [choice] = buildStockItems('choice', ['music']);

  fc.assert(
    fc.property(fc.array(fc.nat(9).map(String), { maxLength: 20 }), ids => {
      const values = ids.reduce(
        (current, id) => upsertItem(current, { ...choice, id }),
        createValues('waiting'),
      );

      expect(values.items.choice.map(item => item.id)).toEqual(
        [...new Set(ids)].slice(0, 6),
      );
    }),
  );
});
