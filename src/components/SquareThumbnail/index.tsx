import type { ReactNode } from 'react';
import type { BoardType } from '../../domain/types';
import { BoardThumbnail } from '../BoardThumbnail';

interface SquareThumbnailProps {
  type: BoardType;
  /** Null shows the type's own picture. */
  imageId: string | null;
  /** The side of the square, in dp. */
  size: number;
}

const PICTURE_RATIO = 0.72;

export function SquareThumbnail({
  type,
  imageId,
  size,
}: SquareThumbnailProps): ReactNode {
  return (
    <BoardThumbnail
      type={type}
      imageId={imageId}
      pictureSize={Math.round(size * PICTURE_RATIO)}
      style={{ height: size, width: size }}
    />
  );
}
