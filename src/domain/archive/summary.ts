import { getThumbnailId } from '../boardTemplate';
import type { BoardItem, BoardType, MediaKind } from '../types';
import type { ArchiveContent, Manifest } from './types';

export interface BoardPreview {
  id: string;
  name: string;
  type: BoardType;
  /** Null outside a backup. */
  profileName: string | null;
  thumbnailId: string | null;
  itemCount: number;
}

/** What the adult sees of an archive before sending or importing it. */
export interface ArchiveSummary {
  boards: BoardPreview[];
  profileNames: string[];
  entryCount: number;
  libraryItemCount: number;
  photoCount: number;
  recordingCount: number;
}

/** Each list is sorted by `position`. Size levels are not cards, so they are left out. */
function groupCardsByBoard(
  items: readonly BoardItem[],
): Map<string, BoardItem[]> {
  const cards = items
    .filter(item => item.role !== 'size')
    .sort((first, second) => first.position - second.position);
  const cardsByBoardId = new Map<string, BoardItem[]>();
  for (const card of cards) {
    const boardCards = cardsByBoardId.get(card.boardId) ?? [];
    boardCards.push(card);
    cardsByBoardId.set(card.boardId, boardCards);
  }
  return cardsByBoardId;
}

function listBoardPreviews({
  boards,
  items,
  profiles,
}: ArchiveContent): BoardPreview[] {
  const cardsByBoardId = groupCardsByBoard(items);
  return boards.map(board => {
    const { id, name, type, profileId } = board;
    const cards = cardsByBoardId.get(id) ?? [];
    return {
      id,
      name,
      type,
      profileName:
        profiles.find(profile => profile.id === profileId)?.name ?? null,
      thumbnailId: getThumbnailId({ options: board, items: cards }),
      itemCount: cards.length,
    };
  });
}

export function summarizeArchive({
  content,
  media,
}: Omit<Manifest, 'exportedAt'>): ArchiveSummary {
  function countFiles(kind: MediaKind): number {
    const records = media.filter(record => record.kind === kind);
    return new Set(records.map(record => record.fileName)).size;
  }

  return {
    boards: listBoardPreviews(content),
    profileNames: content.profiles.map(profile => profile.name),
    entryCount: content.feelingEntries.length,
    libraryItemCount: content.libraryItems.length,
    photoCount: countFiles('image'),
    recordingCount: countFiles('audio'),
  };
}
