import { StorageFullError } from '../../src/domain/errors';
import { buildSchedule } from '../support/boardTemplates';
import { storePhoto } from '../support/storePhoto';
import { openTestServices } from '../support/testServices';

async function openWithBoard() {
  const context = await openTestServices();
  const boardId = await context.services.boards.createBoard(
    context.profileId,
    buildSchedule(),
  );
  return {
    ...context,
    boardId,
    listMediaFiles: () => context.phone.fileStorage.listFiles('/data/media'),
  };
}

function buildEntry({ boardId, profileId }, images) {
  return {
    id: 'entry',
    boardId,
    profileId,
    feelingItemId: 'deleted-item',
    feelingLabel: '',
    feelingImageId: null,
    size: 1,
    sizeLevels: 5,
    helperItemId: null,
    helperLabel: null,
    helperImageId: null,
    note: '',
    createdAt: 0,
    ...images,
  };
}

const REFERENCES = {
  'an item': ({ items }, imageId, { boardId }) =>
    items.updateByBoard(boardId, { imageId }),
  'a board picture': ({ boards }, coverImageId, { boardId }) =>
    boards.update(boardId, { coverImageId }),
  'a wait picture': ({ boards }, waitImageId, { boardId }) =>
    boards.update(boardId, { waitImageId }),
  'a finish picture': ({ boards }, finishImageId, { boardId }) =>
    boards.update(boardId, { finishImageId }),
  'a child': ({ profiles }, imageId, { profileId }) =>
    profiles.update(profileId, { imageId }),
  'a draft': ({ drafts }, imageId) => drafts.retainMedia('item', [imageId]),
  'a library item': ({ libraryItems }, imageId) =>
    libraryItems.insert([
      {
        id: 'item',
        profileId: null,
        category: 'play',
        label: '',
        imageId,
        audioId: null,
      },
    ]),
  "an entry's feeling": ({ entries }, feelingImageId, context) =>
    entries.insert([buildEntry(context, { feelingImageId })]),
  "an entry's helper": ({ entries }, helperImageId, context) =>
    entries.insert([buildEntry(context, { helperImageId })]),
};

test.each(Object.entries(REFERENCES))(
  'the sweep keeps a photo that only %s refers to',
  async (_name, addReference) => {
    const context = await openWithBoard();
    await storePhoto(context, (repositories, imageId) =>
      addReference(repositories, imageId, context),
    );

    await context.services.media.sweepUnreferenced();

    expect(context.listMediaFiles()).toHaveLength(1);
  },
);

test('a photo is deleted with the last board that uses it', async () => {
  const context = await openWithBoard();
  const { services, boardId, profileId } = context;
  await storePhoto(context, ({ items }, imageId) =>
    items.updateByBoard(boardId, { imageId }),
  );
  await services.boards.copyBoard(boardId, [profileId]);

  await services.boards.deleteBoard(boardId);
  expect(context.listMediaFiles()).toHaveLength(1);
  const [copy] = await services.boards.listBoards(profileId);
  await services.boards.deleteBoard(copy.id);

  expect(context.listMediaFiles()).toEqual([]);
});

test('a failed commit leaves no stray file', async () => {
  const context = await openWithBoard();
  context.phone.database.failNextCommit();

  await expect(storePhoto(context, async () => undefined)).rejects.toThrow(
    StorageFullError,
  );

  expect(context.listMediaFiles()).toEqual([]);
});

test('a sweep that starts while a photo is being stored spares it', async () => {
  const context = await openWithBoard();

  await Promise.all([
    storePhoto(context, ({ drafts }, imageId) =>
      drafts.retainMedia('item', [imageId]),
    ),
    context.services.media.sweepUnreferenced(),
  ]);

  expect(context.listMediaFiles()).toHaveLength(1);
});
