import type { ReactNode } from 'react';
import type { BoardValues } from '../../domain/boardDraft';
import { getThumbnailId } from '../../domain/boardTemplate';
import {
  DEFAULT_FINISH_IMAGE_ID,
  DEFAULT_WAIT_IMAGE_ID,
} from '../../domain/waitTimer';
import { BoardThumbnail } from '../BoardThumbnail';
import { Picture } from '../Picture';

export type ImageField = 'coverImageId' | 'waitImageId' | 'finishImageId';

const DEFAULT_IMAGE_IDS = {
  waitImageId: DEFAULT_WAIT_IMAGE_ID,
  finishImageId: DEFAULT_FINISH_IMAGE_ID,
};
const THUMBNAIL_PICTURE_RATIO = 0.75;

interface BoardPictureProps {
  values: BoardValues;
  field: ImageField;
  size: number;
}

/** What the child sees for `field`, whether it is set or not. */
export function BoardPicture({
  values: { options, items },
  field,
  size,
}: BoardPictureProps): ReactNode {
  return field === 'coverImageId' ? (
    <BoardThumbnail
      type={options.type}
      imageId={getThumbnailId({ options, items: Object.values(items).flat() })}
      pictureSize={size * THUMBNAIL_PICTURE_RATIO}
      style={{ height: size, width: size }}
    />
  ) : (
    <Picture
      imageId={options[field] ?? DEFAULT_IMAGE_IDS[field]}
      size={size}
      tile="always"
    />
  );
}
