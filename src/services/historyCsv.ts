import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { type CardIdentity, normalizeSize } from '../domain/feelingStatistics';
import { getStockKey } from '../domain/stockIds';
import type { Board, FeelingEntry } from '../domain/types';
import { i18n } from '../i18n';

const COLUMNS = [
  'date',
  'time',
  'board',
  'feeling',
  'size',
  'scale',
  'normalizedSize',
  'helper',
  'note',
] as const;

/** Papa Parse's default pattern misses a cell that has more than one line. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const PICTURE_CODE_LENGTH = 8;

/** A card without a label is named after its picture, in the same way in every export. */
function getCardName({ label, imageId }: CardIdentity): string {
  if (label !== '') {
    return label;
  }
  if (imageId === null) {
    return i18n.t('common.picture');
  }
  const stockKey = getStockKey(imageId);
  return stockKey === null
    ? i18n.t('history.csv.ownPicture', {
        code: imageId.slice(0, PICTURE_CODE_LENGTH),
      })
    : i18n.t('history.csv.stockPicture', {
        label: i18n.t(`stock.labels.${stockKey}`, stockKey),
      });
}

/** Starts with a byte order mark, without which Excel does not read UTF-8. */
export function buildHistoryCsv(
  entries: readonly FeelingEntry[],
  boards: readonly Pick<Board, 'id' | 'name'>[],
): string {
  const boardNames = new Map(boards.map(({ id, name }) => [id, name]));
  const header = COLUMNS.map(column => i18n.t(`history.csv.${column}`));
  const rows = entries.map(entry => {
    const cells = {
      date: lightFormat(entry.createdAt, 'yyyy-MM-dd'),
      time: lightFormat(entry.createdAt, 'HH:mm'),
      board: boardNames.get(entry.boardId),
      feeling: getCardName({
        label: entry.feelingLabel,
        imageId: entry.feelingImageId,
      }),
      size: entry.size,
      scale: entry.sizeLevels,
      normalizedSize: normalizeSize(entry, 5),
      helper:
        entry.helperLabel === null
          ? ''
          : getCardName({
              label: entry.helperLabel,
              imageId: entry.helperImageId,
            }),
      note: entry.note,
    };
    return COLUMNS.map(column => cells[column]);
  });
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}
