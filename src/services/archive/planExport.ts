import type { Repositories } from '../../database/repositories';
import {
  listFileReferences,
  type MediaReference,
  replaceFileIds,
} from '../../domain/archive/mediaReferences';
import { getSharedContent } from '../../domain/archive/sharedContent';
import type { ArchiveContent, ArchivedMedia } from '../../domain/archive/types';
import type { MediaKind } from '../../domain/types';
import { requireBoard } from '../boardService';
import type { CoreServices } from '../coreServices';

export type ExportScope =
  | { kind: 'board'; boardId: string }
  /** A null `profileId` covers every child. */
  | { kind: 'backup'; profileId: string | null };

/** A record whose photo or recording is no longer on this device. */
export interface MissingMedia {
  kind: MediaKind;
  label: string;
  boardName: string | null;
}

interface ExportPlan {
  /** Holds null wherever a file is missing. */
  content: ArchiveContent;
  media: ArchivedMedia[];
  files: { sourcePath: string; fileName: string }[];
  mediaBytes: number;
  missingMedia: MissingMedia[];
}

async function readBackupContent(
  repositories: Repositories,
  profileId: string | null,
): Promise<ArchiveContent> {
  const isIncluded = (ownerId: string | null): boolean =>
    profileId === null || ownerId === null || ownerId === profileId;

  const profiles = (await repositories.profiles.listAll()).filter(({ id }) =>
    isIncluded(id),
  );
  const boardLists = await Promise.all(
    profiles.map(({ id }) => repositories.boards.listByProfile(id)),
  );
  const boards = boardLists.flat();
  const itemLists = await Promise.all(
    boards.map(({ id }) => repositories.items.listByBoard(id)),
  );
  const entryLists = await Promise.all(
    profiles.map(({ id }) => repositories.entries.listByProfile(id)),
  );
  const libraryItems = await repositories.libraryItems.listAll();
  const { theme, timerSound } = await repositories.settings.get();
  return {
    profiles,
    boards,
    items: itemLists.flat(),
    feelingEntries: entryLists
      .flat()
      .map(({ profileId: _profileId, ...entry }) => entry),
    // In one child's backup, the items for all children become that child's.
    libraryItems: libraryItems
      .filter(item => isIncluded(item.profileId))
      .map(item => ({ ...item, profileId: item.profileId ?? profileId })),
    preferences: { theme, timerSound },
  };
}

/** History repeats the references of its items, so equal descriptions are merged. */
function describeMissingMedia(
  references: readonly MediaReference[],
  { boards }: ArchiveContent,
): MissingMedia[] {
  const boardNames = new Map(boards.map(({ id, name }) => [id, name]));
  const descriptions = new Map<string, MissingMedia>();
  for (const { kind, label, boardId } of references) {
    const boardName = boardNames.get(boardId ?? '') ?? null;
    const description = { kind, label, boardName };
    descriptions.set(JSON.stringify(description), description);
  }
  return [...descriptions.values()];
}

/** Reads the records of `scope` and finds the files that they refer to. */
export async function planExport(
  { adapters: { fileStorage }, database }: CoreServices,
  scope: ExportScope,
): Promise<ExportPlan> {
  const { content, assets } = await database.read(async repositories => ({
    content:
      scope.kind === 'board'
        ? getSharedContent(await requireBoard(repositories, scope.boardId))
        : await readBackupContent(repositories, scope.profileId),
    assets: await repositories.mediaAssets.listAll(),
  }));
  const references = listFileReferences(content);
  const referencedIds = new Set(references.map(({ mediaId }) => mediaId));

  const media: ArchivedMedia[] = [];
  const files: ExportPlan['files'] = [];
  let mediaBytes = 0;
  for (const { id, kind, mime, durationMs, localPath } of assets) {
    const sourcePath = `${fileStorage.dataDirectory}/${localPath}`;
    const bytes = referencedIds.has(id)
      ? await fileStorage.getFileSize(sourcePath)
      : null;
    if (bytes !== null) {
      media.push({ id, kind, mime, durationMs, fileName: id });
      files.push({ sourcePath, fileName: id });
      mediaBytes += bytes;
    }
  }

  const presentIds = new Map(media.map(({ id }) => [id, id]));
  return {
    content: replaceFileIds(content, presentIds),
    media,
    files,
    mediaBytes,
    missingMedia: describeMissingMedia(
      references.filter(({ mediaId }) => !presentIds.has(mediaId)),
      content,
    ),
  };
}
