import { getSizeItems } from '../../assets/readyMadeBoards';
import { filterByRole } from '../../domain/boardTemplate';
import type { PrintCard, PrintSection } from '../../domain/print';
import type { BoardWithItems, ItemOptions, ItemRole } from '../../domain/types';
import {
  DEFAULT_FINISH_IMAGE_ID,
  DEFAULT_WAIT_IMAGE_ID,
} from '../../domain/waitTimer';
import { i18n } from '../../i18n';
import { formatDuration } from '../../utils/formatDuration';

function createCard({
  label,
  imageId,
  durationSeconds,
}: Pick<ItemOptions, 'label' | 'imageId' | 'durationSeconds'>): PrintCard {
  return {
    label,
    imageId,
    caption: durationSeconds === null ? null : formatDuration(durationSeconds),
    stepNumber: null,
    size: null,
  };
}

function createCards({ items }: BoardWithItems, role: ItemRole): PrintCard[] {
  return filterByRole(items, role).map(createCard);
}

function getScheduleSections(content: BoardWithItems): PrintSection[] {
  const steps = createCards(content, 'step').map((card, index) => ({
    ...card,
    stepNumber: index + 1,
  }));
  return [
    { heading: null, cards: steps },
    {
      heading: i18n.t('print.headings.rewards'),
      cards: createCards(content, 'choice'),
    },
  ];
}

function getWaitingSections(content: BoardWithItems): PrintSection[] {
  const { waitImageId, finishImageId, waitSeconds } = content.board;
  const waitCard = createCard({
    label: i18n.t('print.wait'),
    imageId: waitImageId ?? DEFAULT_WAIT_IMAGE_ID,
    durationSeconds: waitSeconds,
  });
  const finishCard = createCard({
    label: i18n.t('timer.timesUp'),
    imageId: finishImageId ?? DEFAULT_FINISH_IMAGE_ID,
    durationSeconds: null,
  });
  return [
    { heading: null, cards: [waitCard, finishCard] },
    {
      heading: i18n.t('print.headings.choices'),
      cards: createCards(content, 'choice'),
    },
  ];
}

function getFeelingsSections(content: BoardWithItems): PrintSection[] {
  const { sizeLevels } = content.board;
  const sizeCards = getSizeItems(content).map((item, index) => ({
    ...createCard(item),
    size: { level: index + 1, fraction: index / (sizeLevels - 1) },
  }));
  return [
    {
      heading: i18n.t('print.headings.feelings'),
      cards: createCards(content, 'feeling'),
    },
    { heading: i18n.t('print.headings.sizes'), cards: sizeCards },
    {
      heading: i18n.t('print.headings.helpers'),
      cards: createCards(content, 'helper'),
    },
  ];
}

/** The cards of a board on paper. Progress is not printed. */
export function getPrintSections(content: BoardWithItems): PrintSection[] {
  switch (content.board.type) {
    case 'schedule':
      return getScheduleSections(content);
    case 'waiting':
      return getWaitingSections(content);
    case 'feelings':
    case 'scale':
      return getFeelingsSections(content);
  }
}
