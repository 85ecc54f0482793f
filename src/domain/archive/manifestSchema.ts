// Metro does not tree-shake, and this entry point is a sixth of the root's size.
import { z } from 'zod/v3';
import {
  MAX_BOARD_NAME_LENGTH,
  MAX_DURATION_SECONDS,
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PROFILE_NAME_LENGTH,
  MIN_DURATION_SECONDS,
} from '../limits';
import { countCharacters } from '../text';
import {
  BOARD_TYPES,
  ITEM_CATEGORIES,
  ITEM_ROLES,
  RESET_POLICIES,
  THEME_PREFERENCES,
  TIMER_SOUNDS,
} from '../types';
import { FORMAT_VERSION } from './types';

function limitLength(
  schema: z.ZodString,
  maxLength: number,
): z.ZodEffects<z.ZodString> {
  return schema.refine(
    text => countCharacters(text) <= maxLength,
    `Longer than ${maxLength} characters`,
  );
}

/** An absent field reads as null. */
function allowNull<Schema extends z.ZodTypeAny>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

const id = z.string().min(1);
const optionalId = allowNull(id);
const index = z.number().int().safe();
const label = limitLength(z.string(), MAX_LABEL_LENGTH);
const sizeLevels = z.union([z.literal(3), z.literal(5)]);
const durationSeconds = allowNull(
  z.number().int().min(MIN_DURATION_SECONDS).max(MAX_DURATION_SECONDS),
);
// `.datetime()` would compile this pattern again for each value.
const datetime = z
  .string()
  .regex(z.datetimeRegex({ local: true, offset: true }), 'Invalid datetime')
  .transform(text => Date.parse(text))
  .pipe(z.number());
const itemContent = { label, imageId: optionalId, audioId: optionalId };

const board = z.object({
  id,
  profileId: optionalId,
  type: z.enum(BOARD_TYPES),
  name: limitLength(z.string().trim().min(1), MAX_BOARD_NAME_LENGTH),
  coverImageId: optionalId,
  createdAt: datetime,
  updatedAt: datetime,
  sortIndex: index,
  sizeLevels,
  waitSeconds: durationSeconds,
  waitImageId: optionalId,
  finishImageId: optionalId,
  visibleStepCount: allowNull(z.union([z.literal(1), z.literal(2)])),
  resetPolicy: z.enum(RESET_POLICIES).default('manual'),
  lastResetAt: allowNull(datetime),
  rewardItemId: optionalId,
});

const item = z.object({
  ...itemContent,
  id,
  boardId: id,
  role: z.enum(ITEM_ROLES),
  position: index,
  durationSeconds,
  done: z.boolean(),
  doneAt: allowNull(datetime),
  isSkipped: z.boolean().default(false),
});

const media = z.object({
  id,
  kind: z.enum(['image', 'audio']),
  mime: z.string(),
  fileName: z.string().regex(/^(?!\.\.?$)[^/\\]+$/, 'Not a plain file name'),
  durationMs: allowNull(z.number().nonnegative().safe()),
});

const profile = z.object({
  id,
  name: limitLength(z.string().trim(), MAX_PROFILE_NAME_LENGTH).default(''),
  imageId: optionalId,
  sortIndex: index.default(0),
  isVoiceEnabled: z.boolean().default(true),
  isMotionReduced: z.boolean().default(false),
  isCountdownVisible: z.boolean().default(true),
});

const feelingEntry = z.object({
  id,
  boardId: id,
  feelingItemId: id,
  feelingLabel: label,
  feelingImageId: optionalId,
  size: z.number().int().min(1),
  sizeLevels: sizeLevels.optional(),
  helperItemId: optionalId,
  helperLabel: allowNull(label),
  helperImageId: optionalId,
  note: limitLength(z.string(), MAX_NOTE_LENGTH).default(''),
  createdAt: datetime,
});

const libraryItem = z.object({
  ...itemContent,
  id,
  profileId: optionalId,
  category: z.enum(ITEM_CATEGORIES),
});

/** An unknown theme or sound is dropped, because it is no reason to refuse a backup. */
const preferences = z.object({
  theme: z.enum(THEME_PREFERENCES).optional().catch(undefined),
  timerSound: z.enum(TIMER_SOUNDS).optional().catch(undefined),
});

/** What the manifests of all format versions have in common. */
export const versionSchema = z.object({ formatVersion: z.number() });

export const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: datetime,
  boards: z.array(board),
  items: z.array(item),
  media: z.array(media),
  profiles: z.array(profile).default([]),
  feelingEntries: z.array(feelingEntry).default([]),
  libraryItems: z.array(libraryItem).default([]),
  preferences: preferences.default({}),
});
