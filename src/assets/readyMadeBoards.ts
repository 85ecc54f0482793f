import { type BoardTemplate, filterByRole } from '../domain/boardTemplate';
import { DEFAULT_WAIT_SECONDS } from '../domain/duration';
import { getStockAudioId, getStockImageId } from '../domain/stockIds';
import type {
  BoardOptions,
  BoardType,
  BoardWithItems,
  ItemOptions,
  ItemRole,
  SizeLevels,
} from '../domain/types';
import { i18n } from '../i18n';
import { READY_MADE_DEFINITIONS } from './stock/readyMadeDefinitions';
import {
  type BoardDefinition,
  STARTER_DEFINITIONS,
} from './stock/starterDefinitions';
import { getStockContent } from './stock/stockContent';

const DEFAULT_SIZE_LEVELS = 5;

const SIZE_NAMES = {
  3: ['small', 'medium', 'big'],
  5: ['tiny', 'small', 'medium', 'big', 'very_big'],
} as const;

export function getDefaultSizeItems(sizeLevels: SizeLevels): ItemOptions[] {
  return SIZE_NAMES[sizeLevels].map(sizeName => ({
    role: 'size',
    label: i18n.t(`stock.sizes.${sizeName}`),
    imageId: null,
    audioId: getStockAudioId(`size_${sizeName}`),
    durationSeconds: null,
  }));
}

/** An imported board can have any number of size items; the defaults then apply. */
export function getSizeItems({
  board: { sizeLevels },
  items,
}: BoardWithItems): ItemOptions[] {
  const ownItems = filterByRole(items, 'size');
  return ownItems.length === sizeLevels
    ? ownItems
    : getDefaultSizeItems(sizeLevels);
}

function createItems(
  role: ItemRole,
  keys: readonly string[] = [],
): ItemOptions[] {
  return keys.map(key => ({
    ...getStockContent(key),
    role,
    durationSeconds: null,
  }));
}

function createTemplate(
  name: string,
  definition: BoardDefinition,
): BoardTemplate {
  const { type, coverKey } = definition;
  const options: BoardOptions = {
    type,
    name,
    coverImageId: coverKey ? getStockImageId(coverKey) : null,
    sizeLevels: DEFAULT_SIZE_LEVELS,
    waitSeconds:
      type === 'waiting'
        ? (definition.waitSeconds ?? DEFAULT_WAIT_SECONDS)
        : null,
    waitImageId: definition.waitImageId ?? null,
    finishImageId: definition.finishImageId ?? null,
    visibleStepCount: null,
    resetPolicy: definition.resetPolicy ?? 'manual',
  };
  const hasSizes = type === 'feelings' || type === 'scale';
  const items = [
    ...createItems('step', definition.steps),
    ...createItems('choice', definition.choices),
    ...createItems('feeling', definition.feelings),
    ...(hasSizes ? getDefaultSizeItems(options.sizeLevels) : []),
    ...createItems('helper', definition.helpers),
  ];
  return { options, items };
}

/** The unnamed content of a new board of `type`. */
export function getStarterTemplate(
  type: BoardType,
  hasStockItems: boolean,
): BoardTemplate {
  return createTemplate(
    '',
    hasStockItems ? STARTER_DEFINITIONS[type] : { type },
  );
}

export function getReadyMadeBoards(): (BoardTemplate & { key: string })[] {
  return READY_MADE_DEFINITIONS.map(definition => ({
    key: definition.key,
    ...createTemplate(i18n.t(`readyMade.${definition.key}`), definition),
  }));
}
