import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_AVATAR_ID } from '../../domain/avatars';
import { radii } from '../../theme';
import { Picture } from '../Picture';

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
