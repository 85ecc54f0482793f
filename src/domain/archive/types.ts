import type {
  Board,
  BoardItem,
  ChildProfile,
  FeelingEntry,
  LibraryItem,
  MediaAsset,
  Settings,
} from '../types';

export const FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';

interface ArchivedBoard extends Omit<Board, 'profileId'> {
  /** Null in an archive without `profiles`. */
  profileId: string | null;
}

/** An entry's child is the child of its board. */
type ArchivedEntry = Omit<FeelingEntry, 'profileId'>;

type Preferences = Partial<Pick<Settings, 'theme' | 'timerSound'>>;

/** The records of an archive. Only a backup has more than `boards` and `items`. */
export interface ArchiveContent {
  boards: ArchivedBoard[];
  items: BoardItem[];
  profiles: ChildProfile[];
  feelingEntries: ArchivedEntry[];
  libraryItems: LibraryItem[];
  preferences: Preferences;
}

export interface ArchivedMedia extends Pick<
  MediaAsset,
  'id' | 'kind' | 'mime' | 'durationMs'
> {
  fileName: string;
}

export interface Manifest {
  exportedAt: number;
  content: ArchiveContent;
  media: ArchivedMedia[];
}

export function isBackup({ profiles }: ArchiveContent): boolean {
  return profiles.length > 0;
}
