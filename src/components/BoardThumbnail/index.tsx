import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getStockImageId } from '../../domain/stockIds';
import type { BoardType } from '../../domain/types';
import { radii, useTheme } from '../../theme';
import { Picture } from '../Picture';

interface BoardThumbnailProps {
  type: BoardType;
  /** Null shows the type's own picture. */
  imageId: string | null;
  pictureSize: number;
  /** Sets the size of the tinted tile. */
  style: StyleProp<ViewStyle>;
}

const TYPE_IMAGE_KEYS: Record<BoardType, string> = {
  schedule: 'ui_sun',
  waiting: 'wait',
  feelings: 'happy',
  scale: 'ui_thermometer',
};

/** A board's picture on the tint of its type. */
export function BoardThumbnail({
  type,
  imageId,
  pictureSize,
  style,
}: BoardThumbnailProps): ReactNode {
  const { top, bottom } = useTheme().colors.boardTints[type];
  // An inset shadow draws the gradient without the six views of an SVG.
  const tint = {
    backgroundColor: top,
    boxShadow: `inset 0px ${-pictureSize}px ${pictureSize}px ${-pictureSize / 4}px ${bottom}`,
  };
  return (
    <View style={[styles.tile, style]}>
      {/* A view of its own, because iOS redraws an inset shadow above the children. */}
      <View style={[StyleSheet.absoluteFill, tint]} />
      <Picture
        imageId={imageId ?? getStockImageId(TYPE_IMAGE_KEYS[type])}
        size={pictureSize}
        tile="never"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: radii.md,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
