import fc from 'fast-check';
import { getReadyMadeBoards } from '../../../src/assets/readyMadeBoards';
import { MAX_ITEM_COUNTS } from '../../../src/domain/limits';
import {
  BOARD_TYPES,
  ITEM_CATEGORIES,
  RESET_POLICIES,
} from '../../../src/domain/types';
import { createId } from '../../../src/utils/createId';
import {
  describeData,
  exportFile,
  importFile,
  storeMedia,
} from '../../support/archive';
import { openTestServices } from '../../support/testServices';

const FILE_COUNT_PER_KIND = 3;

const createText = maxLength =>
  fc
    .string({
      unit: fc.oneof(
        fc.constantFrom(...'"\\<&%/#\'😀א中ب'),
        fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
      ),
      maxLength,
    })
    .map(text => [...text].slice(0, maxLength).join(''));
const label = createText(30);
const timestamp = fc.integer({ min: 0, max: 4e12 });
const duration = fc.integer({ min: 10, max: 7200 });
const sizeLevels = fc.constantFrom(3, 5);
/** A number is an index into the stored files. */
const createMediaId = (kind, firstIndex) =>
  fc.oneof(
    fc.constantFrom(
      null,
      `stock:${kind}:happy`,
      `stock:${kind}:from_a_later_version`,
    ),
    fc.integer({ min: firstIndex, max: firstIndex + FILE_COUNT_PER_KIND - 1 }),
  );
const imageId = createMediaId('image', 0);
const audioId = createMediaId('audio', FILE_COUNT_PER_KIND);

const createItems = type =>
  fc
    .tuple(
      ...Object.entries(MAX_ITEM_COUNTS[type]).map(([role, maxLength]) =>
        fc.array(
          fc.record({
            role: fc.constant(role),
            label,
            imageId,
            audioId,
            durationSeconds: fc.option(duration),
            done: fc.boolean(),
            doneAt: fc.option(timestamp),
            isSkipped: fc.boolean(),
          }),
          { maxLength },
        ),
      ),
    )
    .map(itemLists => itemLists.flat());

/** Its labels are unrelated to the item's, as after an edit. An index past the items is a deleted item. */
const entry = sizeLevels.chain(levels =>
  fc.record({
    feelingIndex: fc.nat(20),
    helperIndex: fc.option(fc.nat(20)),
    feelingLabel: label,
    feelingImageId: imageId,
    helperLabel: fc.option(label),
    helperImageId: imageId,
    sizeLevels: fc.constant(levels),
    size: fc.integer({ min: 1, max: levels }),
    note: createText(500),
    createdAt: timestamp,
  }),
);

const board = fc.constantFrom(...BOARD_TYPES).chain(type =>
  fc.record({
    type: fc.constant(type),
    name: createText(38),
    createdAt: timestamp,
    updatedAt: timestamp,
    lastResetAt: fc.option(timestamp),
    sizeLevels,
    waitSeconds: type === 'waiting' ? duration : fc.constant(null),
    coverImageId: imageId,
    waitImageId: imageId,
    finishImageId: imageId,
    visibleStepCount: fc.constantFrom(1, 2, null),
    resetPolicy: fc.constantFrom(...RESET_POLICIES),
    items: createItems(type),
    entries: fc.array(entry, {
      maxLength: type === 'feelings' || type === 'scale' ? 5 : 0,
    }),
  }),
);

const profile = fc.record({
  name: createText(18),
  imageId,
  isVoiceEnabled: fc.boolean(),
  isMotionReduced: fc.boolean(),
  isCountdownVisible: fc.boolean(),
  boards: fc.array(board, { maxLength: 4 }),
  libraryItems: fc.array(
    fc.record({
      label,
      imageId,
      audioId,
      category: fc.constantFrom(...ITEM_CATEGORIES),
      isShared: fc.boolean(),
    }),
    { maxLength: 3 },
  ),
});

const fileContents = fc.array(fc.uint8Array({ minLength: 1 }), {
  minLength: 2 * FILE_COUNT_PER_KIND,
  maxLength: 2 * FILE_COUNT_PER_KIND,
});

async function insertBoard(
  repositories,
  profileId,
  { items, entries, name, ...fields },
  sortIndex,
) {
  const boardId = createId();
  const getItemId = index => `${boardId}-${index}`;
  const rewardIndex = items.findIndex(item => item.role === 'choice');
  const rewardItemId =
    fields.type === 'schedule' && rewardIndex !== -1
      ? getItemId(rewardIndex)
      : null;
  await repositories.boards.insert([
    {
      ...fields,
      id: boardId,
      name: `${sortIndex}${name}.`,
      profileId,
      sortIndex: -sortIndex,
      rewardItemId,
    },
  ]);
  await repositories.items.insert(
    items.map((item, position) => ({
      ...item,
      id: getItemId(position),
      boardId,
      position,
    })),
  );
  await repositories.entries.insert(
    entries.map(({ feelingIndex, helperIndex, ...entryFields }) => ({
      ...entryFields,
      id: createId(),
      boardId,
      profileId,
      feelingItemId: getItemId(feelingIndex),
      helperItemId: helperIndex === null ? null : getItemId(helperIndex),
    })),
  );
}

function insertData(context, generatedProfiles, contents) {
  const files = contents.map((bytes, index) => ({
    kind: index < FILE_COUNT_PER_KIND ? 'image' : 'audio',
    bytes,
  }));
  return storeMedia(context, files, async (repositories, mediaIds) => {
    const profiles = JSON.parse(
      JSON.stringify(generatedProfiles),
      (key, value) =>
        key.endsWith('Id') && typeof value === 'number'
          ? mediaIds[value]
          : value,
    );
    for (const [
      sortIndex,
      { boards, libraryItems, name, ...fields },
    ] of profiles.entries()) {
      const id = sortIndex === 0 ? context.profileId : createId();
      if (sortIndex === 0) {
        await repositories.profiles.update(id, fields);
      } else {
        await repositories.profiles.insert([
          { ...fields, id, sortIndex, name: `${sortIndex}${name}.` },
        ]);
      }
      for (const [index, generatedBoard] of boards.entries()) {
        await insertBoard(repositories, id, generatedBoard, index);
      }
      await repositories.libraryItems.insert(
        libraryItems.map(item => ({
          ...item,
          id: createId(),
          profileId: item.isShared ? null : id,
        })),
      );
    }
  });
}

test('a backup restores any data on a fresh install, with media equal byte for byte', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(profile, { minLength: 1, maxLength: 3 }),
      fileContents,
      async (profiles, contents) => {
        const source = await openTestServices();
        await insertData(source, profiles, contents);
        const target = await openTestServices();

        await importFile(target, await exportFile(source));

        expect(describeData(target.phone)).toEqual(describeData(source.phone));
      },
    ),
    { numRuns: 40 },
  );
});

test('any shared board arrives with its options and cards, and without progress or history', async () => {
  await fc.assert(
    fc.asyncProperty(board, fileContents, async (generatedBoard, contents) => {
      const source = await openTestServices();
      await insertData(
        source,
        [{ isVoiceEnabled: true, boards: [generatedBoard], libraryItems: [] }],
        contents,
      );
      const [{ id: boardId }] = await source.services.boards.listBoards(
        source.profileId,
      );
      const target = await openTestServices();

      await importFile(
        target,
        await exportFile(source, { kind: 'board', boardId }),
      );

      source.phone.database.query(
        'UPDATE boards SET lastResetAt = NULL, rewardItemId = NULL',
      );
      source.phone.database.query(
        'UPDATE board_items SET done = 0, doneAt = NULL, isSkipped = 0',
      );
      source.phone.database.query('DELETE FROM feeling_entries');
      expect(describeData(target.phone)).toEqual(describeData(source.phone));
    }),
    { numRuns: 40 },
  );
});

test('every ready-made board passes the import rules', async () => {
  const source = await openTestServices();
  for (const template of getReadyMadeBoards()) {
    await source.services.boards.createBoard(source.profileId, template);
  }
  const target = await openTestServices();

  await importFile(target, await exportFile(source));

  expect(describeData(target.phone)).toEqual(describeData(source.phone));
});
