import { z } from 'zod/v3';
import type { BoardDraft } from './boardDraft';
import type { ItemDraft } from './itemDraft';
import {
  BOARD_TYPES,
  ITEM_CATEGORIES,
  ITEM_ROLES,
  RESET_POLICIES,
} from './types';

const mediaIdSchema = z.string().nullable();
const secondsSchema = z.number().nullable();
const roleSchema = z.enum(ITEM_ROLES);

const contentSchema = z.object({
  label: z.string(),
  imageId: mediaIdSchema,
  audioId: mediaIdSchema,
  durationSeconds: secondsSchema,
});

const itemsSchema = z.array(
  contentSchema.extend({ id: z.string(), role: roleSchema }),
);

const boardValuesSchema = z.object({
  options: z.object({
    type: z.enum(BOARD_TYPES),
    name: z.string(),
    coverImageId: mediaIdSchema,
    sizeLevels: z.union([z.literal(3), z.literal(5)]),
    waitSeconds: secondsSchema,
    waitImageId: mediaIdSchema,
    finishImageId: mediaIdSchema,
    visibleStepCount: z.union([z.literal(1), z.literal(2), z.null()]),
    resetPolicy: z.enum(RESET_POLICIES),
  }),
  items: z.object({
    step: itemsSchema,
    choice: itemsSchema,
    feeling: itemsSchema,
    helper: itemsSchema,
    size: itemsSchema,
  }),
});

const itemValuesSchema = contentSchema.extend({
  detachedAudioId: mediaIdSchema,
  isSavedToLibrary: z.boolean(),
  category: z.enum(ITEM_CATEGORIES),
  isSharedWithAllProfiles: z.boolean(),
});

export const boardDraftSchema: z.ZodType<BoardDraft> = z.object({
  boardId: z.string(),
  profileId: z.string(),
  values: boardValuesSchema,
  initialValues: boardValuesSchema.nullable(),
});

export const itemDraftSchema: z.ZodType<ItemDraft> = z.object({
  boardItem: z.object({ id: z.string(), role: roleSchema }).nullable(),
  libraryItemId: z.string(),
  profileId: z.string(),
  isNew: z.boolean(),
  values: itemValuesSchema,
  initialValues: itemValuesSchema,
});
