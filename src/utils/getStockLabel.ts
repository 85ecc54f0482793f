import { getDefaultSizeItems } from '../assets/readyMadeBoards';
import { getStockContent } from '../assets/stock/stockContent';
import { getStockAudioId } from '../domain/stockIds';

/** The label of a stock picture, or the words of a built-in clip. */
export function getStockLabel(stockKey: string): string {
  const sizeItem = getDefaultSizeItems(5).find(
    ({ audioId }) => audioId === getStockAudioId(stockKey),
  );
  return (sizeItem ?? getStockContent(stockKey)).label;
}
