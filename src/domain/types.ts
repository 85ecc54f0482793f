/** Every datetime in these types is in epoch milliseconds. */

export const BOARD_TYPES = [
  'schedule',
  'waiting',
  'feelings',
  'scale',
] as const;
export type BoardType = (typeof BOARD_TYPES)[number];

export const ITEM_ROLES = [
  'step',
  'choice',
  'feeling',
  'helper',
  'size',
] as const;
export type ItemRole = (typeof ITEM_ROLES)[number];

export const RESET_POLICIES = ['manual', 'daily'] as const;
type ResetPolicy = (typeof RESET_POLICIES)[number];

export const TIMER_SOUNDS = [
  'chime',
  'marimba',
  'harp',
  'bell',
  'vibrate',
] as const;
export type TimerSound = (typeof TIMER_SOUNDS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const ITEM_CATEGORIES = [
  'routine',
  'hygiene',
  'clothes',
  'food',
  'school',
  'play',
  'places',
  'people',
  'chores',
  'health',
  'feelings',
  'calming',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export type SizeLevels = 3 | 5;
/** Null shows all steps. */
export type VisibleStepCount = 1 | 2 | null;

export interface ChildProfile {
  id: string;
  /** Empty for the default child until an adult names them. */
  name: string;
  imageId: string | null;
  sortIndex: number;
  isVoiceEnabled: boolean;
  isMotionReduced: boolean;
  isCountdownVisible: boolean;
}

/** The board fields that an adult sets in the editor. */
export interface BoardOptions {
  type: BoardType;
  name: string;
  /** Null derives the thumbnail from the content; see `getThumbnailId`. */
  coverImageId: string | null;
  sizeLevels: SizeLevels;
  waitSeconds: number | null;
  waitImageId: string | null;
  finishImageId: string | null;
  visibleStepCount: VisibleStepCount;
  resetPolicy: ResetPolicy;
}

export interface Board extends BoardOptions {
  id: string;
  profileId: string;
  createdAt: number;
  updatedAt: number;
  sortIndex: number;
  lastResetAt: number | null;
  /** The `choice` item that the child picked as a schedule's reward. */
  rewardItemId: string | null;
}

/** What a card shows and says. An id is a stock id or a `MediaAsset` id. */
export interface ItemContent {
  label: string;
  imageId: string | null;
  audioId: string | null;
}

/** The item fields that an adult sets in the editor. */
export interface ItemOptions extends ItemContent {
  role: ItemRole;
  durationSeconds: number | null;
}

export interface BoardItem extends ItemOptions {
  id: string;
  boardId: string;
  /** Orders the items of one role within a board. */
  position: number;
  done: boolean;
  doneAt: number | null;
  /** "Not today". A skipped step counts as finished while `done` stays false. */
  isSkipped: boolean;
}

export interface BoardWithItems {
  board: Board;
  /** Sorted by `position`. */
  items: BoardItem[];
}

/** What Home shows of a board. */
export interface BoardSummary extends Pick<
  Board,
  'id' | 'type' | 'name' | 'waitSeconds'
> {
  thumbnailId: string | null;
  stepCount: number;
  finishedStepCount: number;
}

export interface LibraryItem extends ItemContent {
  id: string;
  category: ItemCategory;
  /** Null shares the item with all children. */
  profileId: string | null;
}

export type MediaKind = 'image' | 'audio';

/** A photo or recording. Stock media is bundled and has no row. */
export interface MediaAsset {
  /** `<uuid>.<extension>`, which is also the file name. */
  id: string;
  kind: MediaKind;
  source: 'photo' | 'recording';
  /** Relative to the data directory, which moves when iOS updates the app. */
  localPath: string;
  mime: string;
  durationMs: number | null;
  bytes: number;
}

export type TimerState = 'idle' | 'running' | 'paused' | 'finished';

/** At most one per board. On a schedule it times the step `stepItemId`. */
export interface WaitTimer {
  boardId: string;
  state: TimerState;
  startedAt: number | null;
  endsAt: number | null;
  remainingMs: number;
  durationMs: number;
  chosenItemId: string | null;
  stepItemId: string | null;
  notificationId: string | null;
}

/** Holds copies of labels and pictures, so that later edits leave it as is. */
export interface FeelingEntry {
  id: string;
  boardId: string;
  /** The board's child, repeated here so that history queries use one index. */
  profileId: string;
  feelingItemId: string;
  feelingLabel: string;
  feelingImageId: string | null;
  size: number;
  sizeLevels: SizeLevels;
  helperItemId: string | null;
  helperLabel: string | null;
  helperImageId: string | null;
  note: string;
  createdAt: number;
}

export interface Settings {
  currentProfileId: string;
  theme: ThemePreference;
  timerSound: TimerSound;
  lastBackupAt: number | null;
  childMode: boolean;
  passcodeEnabled: boolean;
  resetRequestedAt: number | null;
  failedAttemptCount: number;
  /** When the 60 s block after too many wrong codes began. */
  blockedAt: number | null;
}

/** `asset` is the value of a `require()` call for a bundled file. */
export type MediaSource =
  { kind: 'bundled'; asset: number } | { kind: 'file'; path: string };

export interface TemporaryFile {
  path: string;
  mime: string;
}

export type Unsubscribe = () => void;
