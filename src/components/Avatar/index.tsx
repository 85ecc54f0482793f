import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getStockImageId } from '../../domain/stockIds';
import { radii } from '../../theme';
import { Picture } from '../Picture';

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

export type AvatarName = (typeof AVATAR_NAMES)[number];

export function getAvatarImageId(name: AvatarName): string {
  return getStockImageId(`avatar_${name}`);
}

/** Stands for a child who has no picture yet. */
export const DEFAULT_AVATAR_ID = getAvatarImageId('fox');

/** A child's picture in a circle. */
export function Avatar({
  imageId,
  size,
}: {
  imageId: string | null;
  size: number;
}): ReactNode {
  return (
    <Picture
      imageId={imageId ?? DEFAULT_AVATAR_ID}
      size={size}
      tile="always"
      style={styles.round}
    />
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.round },
});
