import type { BoardWithItems, WaitTimer } from '../../domain/types';
import { DEFAULT_FINISH_IMAGE_ID } from '../../domain/waitTimer';
import { i18n } from '../../i18n';
import type { FinishContent } from './FinishView';

/** `content` is null when the board could not be read. */
export function getFinishContent(
  timer: WaitTimer,
  content: BoardWithItems | null,
  currentProfileId: string,
): FinishContent {
  if (content?.board.profileId !== currentProfileId) {
    return {
      title: i18n.t('timer.neutralTitle'),
      message: content ? i18n.t('timer.neutralMessage') : '',
      imageId: null,
    };
  }
  const title = i18n.t('timer.timesUp');
  const step = content.items.find(({ id }) => id === timer.stepItemId);
  return step
    ? {
        title,
        message: step.label || i18n.t('timer.stepFinished'),
        imageId: step.imageId ?? DEFAULT_FINISH_IMAGE_ID,
      }
    : {
        title,
        message: i18n.t('timer.waitingFinished'),
        imageId: content.board.finishImageId ?? DEFAULT_FINISH_IMAGE_ID,
      };
}
