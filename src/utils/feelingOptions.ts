import { getSizeItems } from '../assets/readyMadeBoards';
import { filterByRole } from '../domain/boardTemplate';
import {
  type FeelingCard,
  NO_HELPER_ID,
  type SizeOption,
} from '../domain/feelingSelection';
import { getStockAudioId, getStockImageId } from '../domain/stockIds';
import type { BoardWithItems } from '../domain/types';
import { i18n } from '../i18n';

export interface FeelingOptions {
  feeling: FeelingCard[];
  size: SizeOption[];
  /** Ends with "None of these". */
  helper: FeelingCard[];
}

/** The clip that asks for each field. */
export const QUESTION_AUDIO_IDS = {
  feeling: getStockAudioId('prompt_how_do_you_feel'),
  size: getStockAudioId('prompt_how_big'),
  helper: getStockAudioId('prompt_what_helps'),
};

export function getFeelingOptions(content: BoardWithItems): FeelingOptions {
  const {
    board: { sizeLevels },
    items,
  } = content;
  const noHelperCard = {
    id: NO_HELPER_ID,
    label: i18n.t('feelings.noHelper'),
    imageId: getStockImageId('ui_none'),
    audioId: getStockAudioId('prompt_none_of_these'),
  };
  return {
    feeling: filterByRole(items, 'feeling'),
    size: getSizeItems(content).map(({ label, audioId }, index) => ({
      label,
      audioId,
      size: index + 1,
      sizeLevels,
    })),
    helper: [...filterByRole(items, 'helper'), noHelperCard],
  };
}

/** Such as "Big, 4 of 5", or "4 of 5" when `label` is blank. */
export function formatSize({
  label,
  size,
  sizeLevels,
}: Omit<SizeOption, 'audioId'>): string {
  return i18n.t(
    label === '' ? 'feelings.sizeOfScale' : 'feelings.labelledSize',
    { label, size, sizeLevels },
  );
}
