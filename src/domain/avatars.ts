import { getStockImageId } from './stockIds';
import type { ChildProfile } from './types';

export const AVATAR_NAMES = [
  'fox',
  'bear',
  'cat',
  'dog',
  'frog',
  'lion',
  'panda',
  'rabbit',
  'tiger',
  'koala',
  'owl',
  'unicorn',
] as const;

export function getAvatarImageId(name: (typeof AVATAR_NAMES)[number]): string {
  return getStockImageId(`avatar_${name}`);
}

/** Stands for a child who has no picture yet. */
export const DEFAULT_AVATAR_ID = getAvatarImageId('fox');

/** An animal that none of `profiles` has, so that a child who cannot read finds their own. */
export function findUnusedAvatarId(
  profiles: readonly ChildProfile[],
): string | null {
  const usedIds = profiles.map(({ imageId }) => imageId ?? DEFAULT_AVATAR_ID);
  return (
    AVATAR_NAMES.map(getAvatarImageId).find(id => !usedIds.includes(id)) ?? null
  );
}
