import { getStockKey } from './stockIds';
import type {
  Board,
  BoardItem,
  FeelingEntry,
  ItemContent,
  SizeLevels,
} from './types';

export const SELECTION_FIELDS = ['feeling', 'size', 'helper'] as const;
export type SelectionField = (typeof SELECTION_FIELDS)[number];

/** The id of the "None of these" card, which is not a board item. */
export const NO_HELPER_ID = 'none';

export type FeelingCard = ItemContent & Pick<BoardItem, 'id'>;

export interface SizeOption extends Pick<ItemContent, 'label' | 'audioId'> {
  size: number;
  sizeLevels: SizeLevels;
}

/** A field is null until the child has picked it. */
export interface FeelingSelection {
  feeling: FeelingCard | null;
  size: SizeOption | null;
  helper: FeelingCard | null;
}

export interface SavableSelection extends FeelingSelection {
  feeling: FeelingCard;
  size: SizeOption;
}

type HelperActivity = 'breathing' | 'counting';

const ACTIVITIES_BY_STOCK_KEY = new Map<string | null, HelperActivity>([
  ['deep_breaths', 'breathing'],
  ['count_to_ten', 'counting'],
]);

export function isSavable(
  selection: FeelingSelection,
): selection is SavableSelection {
  return selection.feeling !== null && selection.size !== null;
}

export function findMissingField(
  selection: FeelingSelection,
): SelectionField | undefined {
  return SELECTION_FIELDS.find(field => selection[field] === null);
}

/** Null for "None of these" too. */
export function getChosenHelper({
  helper,
}: FeelingSelection): FeelingCard | null {
  return helper?.id === NO_HELPER_ID ? null : helper;
}

/** The activity of a helper that still has its stock picture or its stock voice. */
export function findHelperActivity({
  imageId,
  audioId,
}: ItemContent): HelperActivity | undefined {
  return [imageId, audioId]
    .map(mediaId => ACTIVITIES_BY_STOCK_KEY.get(getStockKey(mediaId ?? '')))
    .find(activity => activity !== undefined);
}

export function buildEntry(
  board: Board,
  selection: SavableSelection,
  { id, createdAt }: Pick<FeelingEntry, 'id' | 'createdAt'>,
): FeelingEntry {
  const { feeling, size } = selection;
  const helper = getChosenHelper(selection);
  return {
    id,
    boardId: board.id,
    profileId: board.profileId,
    feelingItemId: feeling.id,
    feelingLabel: feeling.label,
    feelingImageId: feeling.imageId,
    size: size.size,
    sizeLevels: size.sizeLevels,
    helperItemId: helper?.id ?? null,
    helperLabel: helper?.label ?? null,
    helperImageId: helper?.imageId ?? null,
    note: '',
    createdAt,
  };
}
