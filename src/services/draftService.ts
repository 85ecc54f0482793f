import type { ZodType } from 'zod/v3';
import type { Repositories } from '../database/repositories';
import type { BoardDraft } from '../domain/boardDraft';
import {
  type DraftKey,
  type Drafts,
  filterChangedDrafts,
} from '../domain/drafts';
import { boardDraftSchema, itemDraftSchema } from '../domain/draftSchema';
import { getItemContent, type ItemDraft } from '../domain/itemDraft';
import { getStockKey } from '../domain/stockIds';
import { logError } from '../utils/logError';
import type { CoreServices } from './coreServices';
import type { TimerService } from './timerService';
import { writeBoardDraft } from './writeBoardDraft';

export interface DraftService {
  /** The stored drafts that are worth reopening. Deletes the others. */
  loadDrafts(): Promise<Drafts>;
  /**
   * Stores `drafts` and retains their media; a null draft is deleted. Never
   * rejects, because editing must go on when the device is full.
   */
  persistDrafts(drafts: Drafts): Promise<void>;
  /** Keeps the stored progress and the timer of the items that remain. */
  saveBoard(draft: BoardDraft): Promise<void>;
  saveLibraryItem(draft: ItemDraft): Promise<void>;
}

function parseDraft<Draft>(json: string, schema: ZodType<Draft>): Draft | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    logError('parseDraft', error);
    return null;
  }
}

function listMediaIds({ values }: BoardDraft | ItemDraft): string[] {
  const mediaIds =
    'options' in values
      ? [
          values.options.coverImageId,
          values.options.waitImageId,
          values.options.finishImageId,
          ...Object.values(values.items)
            .flat()
            .flatMap(item => [item.imageId, item.audioId]),
        ]
      : [values.imageId, values.audioId];
  return mediaIds
    .filter(mediaId => mediaId !== null)
    .filter(mediaId => getStockKey(mediaId) === null);
}

async function writeDraft(
  { drafts }: Repositories,
  draftKey: DraftKey,
  draft: BoardDraft | ItemDraft | null,
): Promise<void> {
  if (draft === null) {
    await drafts.delete(draftKey);
  } else {
    await drafts.saveJson(draftKey, JSON.stringify(draft));
    await drafts.retainMedia(draftKey, listMediaIds(draft));
  }
}

/** Drops the drafts whose child or stored board has been deleted. */
async function filterOwnedDrafts(
  { boards, profiles }: Repositories,
  { board, item }: Drafts,
): Promise<Drafts> {
  const profileIds = (await profiles.listAll()).map(({ id }) => id);
  const isBoardOwned =
    board !== null &&
    profileIds.includes(board.profileId) &&
    (board.initialValues === null ||
      (await boards.findById(board.boardId)) !== null);
  return {
    board: isBoardOwned ? board : null,
    item: item !== null && profileIds.includes(item.profileId) ? item : null,
  };
}

export function createDraftService(
  { adapters: { clock }, database, media }: CoreServices,
  timers: TimerService,
): DraftService {
  // One transaction, so that media which moves from an item to its board is never unreferenced.
  function persistDrafts({ board, item }: Drafts): Promise<void> {
    return database
      .write(async repositories => {
        await writeDraft(repositories, 'board', board);
        await writeDraft(repositories, 'item', item);
      })
      .catch((error: unknown) => logError('persistDrafts', error));
  }

  return {
    persistDrafts,

    async loadDrafts() {
      const { boardJson, itemJson } = await database.read(
        async ({ drafts }) => ({
          boardJson: await drafts.findJson('board'),
          itemJson: await drafts.findJson('item'),
        }),
      );
      if (boardJson === null && itemJson === null) {
        return { board: null, item: null };
      }
      // With Metro's inline requires, zod loads only here, when a draft exists.
      const parsedDrafts = {
        board:
          boardJson === null ? null : parseDraft(boardJson, boardDraftSchema),
        item: itemJson === null ? null : parseDraft(itemJson, itemDraftSchema),
      };
      const drafts = filterChangedDrafts(
        await database.read(repositories =>
          filterOwnedDrafts(repositories, parsedDrafts),
        ),
      );
      await persistDrafts(drafts);
      return drafts;
    },

    async saveBoard(draft) {
      await database.write(async repositories => {
        await writeBoardDraft(repositories, draft, clock.getTime());
        await repositories.drafts.delete('board');
      });
      await timers.reconcile();
      await media.sweepUnreferenced();
    },

    saveLibraryItem: ({ libraryItemId: id, profileId, values }) =>
      database.write(async ({ libraryItems }) => {
        const item = {
          ...getItemContent(values),
          id,
          category: values.category,
          profileId: values.isSharedWithAllProfiles ? null : profileId,
        };
        const storedItems = await libraryItems.listVisibleTo(profileId);
        if (storedItems.some(storedItem => storedItem.id === id)) {
          await libraryItems.update(id, item);
        } else {
          await libraryItems.insert([item]);
        }
      }),
  };
}
