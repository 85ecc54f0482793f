import { type BoardTemplate, filterByRole } from './boardTemplate';
import { normalizeSize } from './feelingStatistics';
import { MAX_ITEM_COUNTS } from './limits';
import type { BoardOptions, BoardType, ItemOptions, ItemRole } from './types';

export interface DraftItem extends ItemOptions {
  id: string;
}

export interface BoardValues {
  options: BoardOptions;
  /**
   * The items of each role, in order. A feelings or scale board always has
   * five size items here, so that switching `sizeLevels` loses none.
   */
  items: Record<ItemRole, DraftItem[]>;
}

export interface BoardDraft {
  /** Assigned before the first save, so that saving twice makes one board. */
  boardId: string;
  profileId: string;
  values: BoardValues;
  /** Null for a board that is not stored yet. */
  initialValues: BoardValues | null;
}

/** Three size levels are the middle three of the five. */
const THREE_LEVEL_OFFSET = 1;

export function hasSizeLevels({ type }: BoardOptions): boolean {
  return MAX_ITEM_COUNTS[type].size !== undefined;
}

/**
 * Copies the editable fields of a template or a stored board. The five
 * `defaultSizeItems` stand in for the size items that it lacks.
 */
export function createBoardValues(
  {
    options,
    items,
  }: BoardTemplate & { items: (ItemOptions & { id?: string })[] },
  defaultSizeItems: readonly ItemOptions[],
  createId: () => string,
): BoardValues {
  function copyItem({
    id = createId(),
    role,
    label,
    imageId,
    audioId,
    durationSeconds,
  }: ItemOptions & { id?: string }): DraftItem {
    return { id, role, label, imageId, audioId, durationSeconds };
  }
  function copyRole(role: ItemRole): DraftItem[] {
    return filterByRole(items, role).map(copyItem);
  }

  const {
    type,
    name,
    coverImageId,
    sizeLevels,
    waitSeconds,
    waitImageId,
    finishImageId,
    visibleStepCount,
    resetPolicy,
  } = options;
  const sizeItems = filterByRole(items, 'size');
  const sizeOffset = sizeLevels === 3 ? THREE_LEVEL_OFFSET : 0;
  const usableSizeItems = sizeItems.length === sizeLevels ? sizeItems : [];
  return {
    options: {
      type,
      name,
      coverImageId,
      sizeLevels,
      waitSeconds,
      waitImageId,
      finishImageId,
      visibleStepCount,
      resetPolicy,
    },
    items: {
      step: copyRole('step'),
      choice: copyRole('choice'),
      feeling: copyRole('feeling'),
      helper: copyRole('helper'),
      size: hasSizeLevels(options)
        ? defaultSizeItems.map((defaultItem, index) =>
            copyItem(usableSizeItems[index - sizeOffset] ?? defaultItem),
          )
        : [],
    },
  };
}

/** The items of `role` that the board shows and a save stores. */
export function getActiveItems(
  { options, items }: BoardValues,
  role: ItemRole,
): DraftItem[] {
  return role === 'size' && options.sizeLevels === 3
    ? items.size.slice(THREE_LEVEL_OFFSET, THREE_LEVEL_OFFSET + 3)
    : items[role];
}

/** The shade, from 0 to 4, in which the child sees the size item `itemId`. */
export function getSizeShadeIndex(values: BoardValues, itemId: string): number {
  const { sizeLevels } = values.options;
  const index = getActiveItems(values, 'size').findIndex(
    ({ id }) => id === itemId,
  );
  return normalizeSize({ size: index + 1, sizeLevels }, 5) - 1;
}

/** True when a save would drop a size item that differs from its default. */
export function hasInactiveCustomSizes(
  values: BoardValues,
  defaultSizeItems: readonly ItemOptions[],
): boolean {
  const activeItems = getActiveItems(values, 'size');
  return values.items.size.some(
    (item, index) =>
      !activeItems.includes(item) &&
      (item.label !== defaultSizeItems[index]?.label ||
        item.audioId !== defaultSizeItems[index]?.audioId),
  );
}

export function getMaxItemCount(
  { options }: BoardValues,
  role: ItemRole,
): number {
  return MAX_ITEM_COUNTS[options.type][role] ?? 0;
}

export function getRemainingItemCount(
  values: BoardValues,
  role: ItemRole,
): number {
  return Math.max(0, getMaxItemCount(values, role) - values.items[role].length);
}

export function replaceItems(
  values: BoardValues,
  role: ItemRole,
  items: DraftItem[],
): BoardValues {
  return { ...values, items: { ...values.items, [role]: items } };
}

/** Replaces the item that has the id of `item`, or appends `item` if its role is not full. */
export function upsertItem(values: BoardValues, item: DraftItem): BoardValues {
  const siblings = values.items[item.role];
  if (siblings.some(({ id }) => id === item.id)) {
    return replaceItems(
      values,
      item.role,
      siblings.map(sibling => (sibling.id === item.id ? item : sibling)),
    );
  }
  return getRemainingItemCount(values, item.role) > 0
    ? replaceItems(values, item.role, [...siblings, item])
    : values;
}

/** The roles whose items an adult adds, deletes and reorders. */
export type ListRole = Exclude<ItemRole, 'size'>;

/** What adults call an item: on a schedule, a `choice` is a reward. */
export function getItemKind<Role extends ItemRole>(
  type: BoardType,
  role: Role,
): Role | 'reward' {
  return type === 'schedule' && role === 'choice' ? 'reward' : role;
}
