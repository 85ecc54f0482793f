import type { ReactNode } from 'react';
import type { BoardValues } from '../../domain/boardDraft';
import { getThumbnailId } from '../../domain/boardTemplate';
import {
  DEFAULT_FINISH_IMAGE_ID,
  DEFAULT_WAIT_IMAGE_ID,
} from '../../domain/waitTimer';
import { Picture } from '../Picture';
import { SquareThumbnail } from '../SquareThumbnail';

export type ImageField = 'coverImageId' | 'waitImageId' | 'finishImageId';

const DEFAULT_IMAGE_IDS = {
  waitImageId: DEFAULT_WAIT_IMAGE_ID,
  finishImageId: DEFAULT_FINISH_IMAGE_ID,
};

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
    <SquareThumbnail
      type={options.type}
      imageId={getThumbnailId({ options, items: Object.values(items).flat() })}
      size={size}
    />
  ) : (
    <Picture
      imageId={options[field] ?? DEFAULT_IMAGE_IDS[field]}
      size={size}
      tile="always"
    />
  );
}
