import { getStockKey } from '../stockIds';
import type { ItemContent, MediaKind } from '../types';
import type { ArchiveContent } from './types';

/** One use of a picture or sound by a record. */
export interface MediaReference {
  mediaId: string;
  kind: MediaKind;
  /** The label or name of the record. */
  label: string;
  /** The board that holds the record, if any. */
  boardId: string | null;
}

/** Returns `content` with each media id, stock ids included, replaced by `getNewId`. */
function mapMediaIds(
  content: ArchiveContent,
  getNewId: (reference: MediaReference) => string | null,
): ArchiveContent {
  function mapId(
    kind: MediaKind,
    mediaId: string | null,
    label: string,
    boardId: string | null = null,
  ): string | null {
    return mediaId === null
      ? null
      : getNewId({ mediaId, kind, label, boardId });
  }

  function mapItem<Item extends ItemContent>(
    item: Item,
    boardId: string | null,
  ): Item {
    return {
      ...item,
      imageId: mapId('image', item.imageId, item.label, boardId),
      audioId: mapId('audio', item.audioId, item.label, boardId),
    };
  }

  return {
    boards: content.boards.map(board => ({
      ...board,
      coverImageId: mapId('image', board.coverImageId, board.name),
      waitImageId: mapId('image', board.waitImageId, board.name),
      finishImageId: mapId('image', board.finishImageId, board.name),
    })),
    items: content.items.map(item => mapItem(item, item.boardId)),
    profiles: content.profiles.map(profile => ({
      ...profile,
      imageId: mapId('image', profile.imageId, profile.name),
    })),
    libraryItems: content.libraryItems.map(item => mapItem(item, null)),
    feelingEntries: content.feelingEntries.map(entry => {
      const { boardId, feelingImageId, feelingLabel, helperImageId } = entry;
      const helperLabel = entry.helperLabel ?? '';
      return {
        ...entry,
        feelingImageId: mapId('image', feelingImageId, feelingLabel, boardId),
        helperImageId: mapId('image', helperImageId, helperLabel, boardId),
      };
    }),
    preferences: content.preferences,
  };
}

export function listMediaReferences(content: ArchiveContent): MediaReference[] {
  const references: MediaReference[] = [];
  mapMediaIds(content, reference => {
    references.push(reference);
    return reference.mediaId;
  });
  return references;
}

/** The references to photos and recordings, whose files an archive embeds. */
export function listFileReferences(content: ArchiveContent): MediaReference[] {
  return listMediaReferences(content).filter(
    ({ mediaId }) => getStockKey(mediaId) === null,
  );
}

/** Stock ids stay. Any other id that is not a key of `newIds` becomes null. */
export function replaceFileIds(
  content: ArchiveContent,
  newIds: ReadonlyMap<string, string>,
): ArchiveContent {
  return mapMediaIds(content, ({ mediaId }) =>
    getStockKey(mediaId) === null ? (newIds.get(mediaId) ?? null) : mediaId,
  );
}
