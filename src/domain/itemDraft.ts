import { MAX_LABEL_LENGTH } from './limits';
import { getStockAudioId, getStockKey } from './stockIds';
import { countCharacters } from './text';
import type { ItemCategory, ItemContent, ItemRole } from './types';

export interface ItemValues extends ItemContent {
  durationSeconds: number | null;
  /** The built-in clip that was taken off because it stopped matching. */
  detachedAudioId: string | null;
  isSavedToLibrary: boolean;
  category: ItemCategory;
  isSharedWithAllProfiles: boolean;
}

export interface ItemDraft {
  /** The item in the board draft. Null when a library item is edited. */
  boardItem: { id: string; role: ItemRole } | null;
  /** Assigned before the first save, so that saving twice makes one item. */
  libraryItemId: string;
  profileId: string;
  isNew: boolean;
  values: ItemValues;
  initialValues: ItemValues;
}

/** The label of a stock picture, or the words of a built-in clip. */
type GetStockLabel = (stockKey: string) => string;

export const BLANK_ITEM_VALUES: ItemValues = {
  label: '',
  imageId: null,
  audioId: null,
  durationSeconds: null,
  detachedAudioId: null,
  isSavedToLibrary: false,
  category: 'routine',
  isSharedWithAllProfiles: false,
};

export function findItemProblem({
  label,
  imageId,
}: ItemContent): 'empty' | 'tooLong' | null {
  const length = countCharacters(label.trim());
  if (length === 0 && imageId === null) {
    return 'empty';
  }
  return length > MAX_LABEL_LENGTH ? 'tooLong' : null;
}

export function findStockKey(mediaId: string | null): string | null {
  return mediaId === null ? null : getStockKey(mediaId);
}

function areLabelsEqual(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}

function hasRecording({ audioId }: ItemContent): boolean {
  return audioId !== null && getStockKey(audioId) === null;
}

/**
 * Keeps a built-in clip only while it says the label or, with no label, names
 * the picture. A detached clip returns once it matches again.
 */
function reconcileClip(
  values: ItemValues,
  getStockLabel: GetStockLabel,
): ItemValues {
  const clipId = values.audioId ?? values.detachedAudioId;
  const clipKey = findStockKey(clipId);
  if (clipKey === null) {
    return values;
  }
  const isMatching =
    values.label.trim() === ''
      ? clipKey === findStockKey(values.imageId)
      : areLabelsEqual(values.label, getStockLabel(clipKey));
  return isMatching
    ? { ...values, audioId: clipId, detachedAudioId: null }
    : { ...values, audioId: null, detachedAudioId: clipId };
}

export function changeLabel(
  values: ItemValues,
  label: string,
  getStockLabel: GetStockLabel,
): ItemValues {
  return reconcileClip({ ...values, label }, getStockLabel);
}

/** A stock picture brings its label and clip, unless the adult gave their own label or recording. */
export function changePicture(
  values: ItemValues,
  imageId: string,
  getStockLabel: GetStockLabel,
): ItemValues {
  const stockKey = getStockKey(imageId);
  const previousKey = findStockKey(values.imageId);
  const hasOwnLabel =
    values.label.trim() !== '' &&
    (previousKey === null ||
      !areLabelsEqual(values.label, getStockLabel(previousKey)));
  if (stockKey === null || hasOwnLabel || hasRecording(values)) {
    return reconcileClip({ ...values, imageId }, getStockLabel);
  }
  return {
    ...values,
    imageId,
    label: getStockLabel(stockKey),
    audioId: getStockAudioId(stockKey),
    detachedAudioId: null,
  };
}

export function changeAudio(
  values: ItemValues,
  audioId: string | null,
): ItemValues {
  return { ...values, audioId, detachedAudioId: null };
}

export function getItemContent({
  label,
  imageId,
  audioId,
}: ItemContent): ItemContent {
  return { label: label.trim(), imageId, audioId };
}

/** The library category in which an item of each role most likely belongs. */
export const ROLE_CATEGORIES: Record<ItemRole, ItemCategory> = {
  step: 'routine',
  choice: 'play',
  feeling: 'feelings',
  helper: 'calming',
  size: 'feelings',
};
