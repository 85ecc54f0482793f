import { getDefaultSizeItems } from '../../src/assets/readyMadeBoards';
import {
  type BoardDraft,
  createBoardValues,
} from '../../src/domain/boardDraft';
import { BLANK_ITEM_VALUES, type ItemDraft } from '../../src/domain/itemDraft';
import { getDoneProgress } from '../../src/domain/schedule';
import { createId } from '../../src/utils/createId';
import {
  buildSchedule,
  buildStockItems,
  STEP_KEYS,
} from '../support/boardTemplates';
import { buildStarterBoard, listMediaFiles } from '../support/editor';
import { storePhoto } from '../support/storePhoto';
import { openTestServices } from '../support/testServices';

const NO_DRAFTS = { board: null, item: null };
const DAY_MS = 24 * 60 * 60 * 1000;

/** Stores `template` and starts a draft of it, whose `values` a test may mutate. */
async function openDraft(template = buildSchedule()) {
  const context = await openTestServices();
  const { services, profileId } = context;
  const boardId = await services.boards.createBoard(profileId, template);
  const readBoard = () => services.boards.findBoard(boardId);
  const { board, items } = await readBoard();
  const values = createBoardValues(
    { options: board, items },
    getDefaultSizeItems(5),
    createId,
  );
  const draft: BoardDraft = {
    boardId,
    profileId,
    values,
    initialValues: JSON.parse(JSON.stringify(values)),
  };
  const readTimers = () =>
    services.database.read(({ timers }) => timers.listAll());
  return { ...context, boardId, draft, values, readBoard, readTimers };
}

async function openDraftWithStepTimer() {
  const steps = buildStockItems('step', STEP_KEYS).map(step => ({
    ...step,
    durationSeconds: 60,
  }));
  const context = await openDraft(buildSchedule({}, steps));
  await context.services.timers.startTimer({
    boardId: context.boardId,
    stepItemId: context.values.items.step[0].id,
    durationSeconds: 60,
  });
  return context;
}

describe('saveBoard', () => {
  test('keeps item ids and the progress made while the editor was open', async () => {
    const { services, draft, values, readBoard } = await openDraft();
    const [first, second, third] = values.items.step;
    await services.schedules.setStepProgress(
      first.id,
      getDoneProgress(Date.now()),
    );

    values.items.step = [third, { ...first, label: 'Get up' }, second];
    await services.drafts.saveBoard(draft);

    expect((await readBoard()).items).toMatchObject([
      { id: third.id, done: false },
      { id: first.id, label: 'Get up', done: true },
      { id: second.id, done: false },
    ]);
  });

  test('leaves a running timer alone when its duration is edited', async () => {
    const { services, draft, values, readTimers } =
      await openDraftWithStepTimer();
    const expectedTimers = await readTimers();

    values.items.step[0].durationSeconds = 600;
    await services.drafts.saveBoard(draft);

    expect(expectedTimers).toMatchObject([{ state: 'running' }]);
    expect(await readTimers()).toEqual(expectedTimers);
  });

  test.each([
    ['is deleted', steps => steps.shift()],
    [
      'loses its duration',
      steps => Object.assign(steps[0], { durationSeconds: null }),
    ],
  ])(
    'removes the timer and notification of a step that %s',
    async (_name, editSteps) => {
      const { services, phone, draft, values, readTimers } =
        await openDraftWithStepTimer();

      editSteps(values.items.step);
      await services.drafts.saveBoard(draft);

      expect(await readTimers()).toEqual([]);
      expect(await phone.notificationScheduler.getPendingIds()).toEqual([]);
    },
  );

  test.each([
    ['keeps a chosen reward that remains', 1, true],
    ['clears a chosen reward that is deleted', 0, false],
  ])('%s', async (_name, deletedIndex, isKept) => {
    const { services, boardId, draft, values, readBoard } = await openDraft(
      buildSchedule({}, buildStockItems('choice', ['bubbles', 'music'])),
    );
    const rewardId = values.items.choice[0].id;
    await services.schedules.chooseReward(boardId, rewardId);

    values.items.choice.splice(deletedIndex, 1);
    await services.drafts.saveBoard(draft);

    expect((await readBoard()).board.rewardItemId).toBe(
      isKept ? rewardId : null,
    );
  });

  test('clears a deleted waiting choice and keeps the timer running', async () => {
    const { services, boardId, draft, values, readTimers } = await openDraft(
      buildStarterBoard('waiting'),
    );
    await services.timers.startTimer({
      boardId,
      stepItemId: null,
      durationSeconds: 60,
    });
    await services.timers.chooseItem(boardId, values.items.choice[0].id);

    values.items.choice.shift();
    await services.drafts.saveBoard(draft);

    expect(await readTimers()).toMatchObject([
      { state: 'running', chosenItemId: null },
    ]);
  });

  test("keeps today's progress when the daily reset is turned on", async () => {
    const { services, phone, draft, values } = await openDraft();
    phone.clock.advance(3 * DAY_MS);

    values.options.resetPolicy = 'daily';
    await services.drafts.saveBoard(draft);

    expect(await services.schedules.applyDailyResets()).toBe(false);
  });

  test('deletes the stored draft and the photo that only it referred to', async () => {
    const context = await openDraft();
    const { services, phone, draft } = context;
    await services.drafts.persistDrafts({ board: draft, item: null });
    await storePhoto(context, ({ drafts }, imageId) =>
      drafts.retainMedia('board', [imageId]),
    );

    await services.drafts.saveBoard(draft);

    expect(phone.database.query('SELECT * FROM drafts')).toEqual([]);
    expect(listMediaFiles(context)).toEqual([]);
  });
});

describe('loadDrafts', () => {
  function buildItemDraft(profileId): ItemDraft {
    return {
      boardItem: { id: 'step', role: 'step' },
      libraryItemId: 'library',
      profileId,
      isNew: true,
      values: { ...BLANK_ITEM_VALUES, label: 'Pool' },
      initialValues: BLANK_ITEM_VALUES,
    };
  }

  test('returns an unchanged board together with its changed item', async () => {
    const { services, profileId, draft } = await openDraft();
    const drafts = { board: draft, item: buildItemDraft(profileId) };

    await services.drafts.persistDrafts(drafts);

    expect(await services.drafts.loadDrafts()).toEqual(drafts);
  });

  test('deletes a draft with no changes', async () => {
    const { services, phone, draft } = await openDraft();

    await services.drafts.persistDrafts({ board: draft, item: null });

    expect(await services.drafts.loadDrafts()).toEqual(NO_DRAFTS);
    expect(phone.database.query('SELECT * FROM drafts')).toEqual([]);
  });

  test('drops the drafts of a deleted board', async () => {
    const { services, profileId, boardId, draft } = await openDraft();
    await services.drafts.persistDrafts({
      board: draft,
      item: buildItemDraft(profileId),
    });

    await services.boards.deleteBoard(boardId);

    expect(await services.drafts.loadDrafts()).toEqual(NO_DRAFTS);
  });

  test('drops the drafts of a deleted child', async () => {
    const { services, draft } = await openDraft();

    await services.drafts.persistDrafts({
      board: { ...draft, profileId: 'deleted', initialValues: null },
      item: { ...buildItemDraft('deleted'), boardItem: null },
    });

    expect(await services.drafts.loadDrafts()).toEqual(NO_DRAFTS);
  });

  test.each(['{"boardId":', '{"boardId":1}'])(
    'drops the invalid draft %s',
    async json => {
      jest.spyOn(console, 'warn').mockImplementation();
      const { services } = await openTestServices();

      await services.database.write(({ drafts }) =>
        drafts.saveJson('board', json),
      );

      expect(await services.drafts.loadDrafts()).toEqual(NO_DRAFTS);
    },
  );
});

test('saveLibraryItem updates the item that an earlier save inserted', async () => {
  const { services, phone, profileId } = await openTestServices();
  const draft = {
    boardItem: null,
    libraryItemId: 'id',
    profileId,
    isNew: true,
    initialValues: BLANK_ITEM_VALUES,
  };

  for (const label of ['Gran', ' Grandma ']) {
    await services.drafts.saveLibraryItem({
      ...draft,
      values: { ...BLANK_ITEM_VALUES, label },
    });
  }

  expect(phone.database.query('SELECT label FROM library_items')).toEqual([
    { label: 'Grandma' },
  ]);
});
