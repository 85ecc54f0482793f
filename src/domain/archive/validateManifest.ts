import { MAX_ITEM_COUNTS } from '../limits';
import { getMediaExtension } from '../media';
import { getStockAudioId, getStockImageId, getStockKey } from '../stockIds';
import type { MediaKind } from '../types';
import { ArchiveError } from './archiveError';
import { normalizePath } from './listing';
import { listMediaReferences } from './mediaReferences';
import {
  type ArchiveContent,
  type ArchivedMedia,
  isBackup,
  type Manifest,
} from './types';

function indexById<Entity extends { id: string }>(
  entities: readonly Entity[],
): Map<string, Entity> {
  const entitiesById = new Map<string, Entity>();
  for (const entity of entities) {
    if (entitiesById.has(entity.id)) {
      throw new ArchiveError('damaged', `id ${entity.id} is used twice`);
    }
    entitiesById.set(entity.id, entity);
  }
  return entitiesById;
}

function requireEntity<Entity>(
  entitiesById: ReadonlyMap<string, Entity>,
  id: string,
): Entity {
  const entity = entitiesById.get(id);
  if (entity === undefined) {
    throw new ArchiveError('damaged', `id ${id} refers to no record`);
  }
  return entity;
}

function validateBoards({
  boards,
  items,
  feelingEntries,
}: ArchiveContent): void {
  const boardsById = indexById(boards);
  for (const { id, type, waitSeconds } of boards) {
    if (type === 'waiting' && waitSeconds === null) {
      throw new ArchiveError('damaged', `board ${id} has no waitSeconds`);
    }
  }

  const itemCounts = new Map<string, number>();
  for (const { boardId, role } of indexById(items).values()) {
    const { type } = requireEntity(boardsById, boardId);
    const countKey = `${role} ${boardId}`;
    const itemCount = (itemCounts.get(countKey) ?? 0) + 1;
    const maxCount = MAX_ITEM_COUNTS[type][role] ?? 0;
    if (itemCount > maxCount) {
      throw new ArchiveError(
        'damaged',
        `${type} board ${boardId} has more than ${maxCount} ${role} items`,
      );
    }
    itemCounts.set(countKey, itemCount);
  }

  for (const entry of indexById(feelingEntries).values()) {
    requireEntity(boardsById, entry.boardId);
    if (entry.size > entry.sizeLevels) {
      throw new ArchiveError(
        'damaged',
        `entry ${entry.id} has size ${entry.size} of ${entry.sizeLevels}`,
      );
    }
  }
}

function validateOwners(content: ArchiveContent): void {
  const profilesById = indexById(content.profiles);
  const libraryItems = indexById(content.libraryItems).values();
  for (const { profileId } of [...content.boards, ...libraryItems]) {
    if (profileId !== null && isBackup(content)) {
      requireEntity(profilesById, profileId);
    }
  }
}

function validateMediaTypes(media: readonly ArchivedMedia[]): void {
  const kindsByFileName = new Map<string, MediaKind>();
  for (const { kind, mime, fileName } of media) {
    if (getMediaExtension(kind, mime) === null) {
      throw new ArchiveError('unsupportedMedia', `${kind} has mime ${mime}`);
    }
    const normalizedName = normalizePath(fileName);
    if ((kindsByFileName.get(normalizedName) ?? kind) !== kind) {
      throw new ArchiveError('damaged', `"${fileName}" is image and audio`);
    }
    kindsByFileName.set(normalizedName, kind);
  }
}

function validateMediaReferences({ content, media }: Manifest): void {
  const mediaById = indexById(media);
  for (const { mediaId, kind } of listMediaReferences(content)) {
    const stockKey = getStockKey(mediaId);
    if (stockKey === null && !mediaById.has(mediaId)) {
      throw new ArchiveError('missingMedia', `media ${mediaId} is not listed`);
    }
    const getStockId = kind === 'image' ? getStockImageId : getStockAudioId;
    const hasExpectedKind =
      stockKey === null
        ? mediaById.get(mediaId)?.kind === kind
        : mediaId === getStockId(stockKey);
    if (!hasExpectedKind) {
      throw new ArchiveError('damaged', `media ${mediaId} is not ${kind}`);
    }
  }
}

/** Checks the rules that span records; the schema checks each record alone. */
export function validateManifest(manifest: Manifest): void {
  const { content, media } = manifest;
  if (content.boards.length === 0 && !isBackup(content)) {
    throw new ArchiveError('notBoardFile', 'boards and profiles are empty');
  }
  validateBoards(content);
  validateOwners(content);
  validateMediaTypes(media);
  validateMediaReferences(manifest);
}
