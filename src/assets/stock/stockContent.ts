import { getStockAudioId, getStockImageId } from '../../domain/stockIds';
import type { ItemContent } from '../../domain/types';
import { i18n } from '../../i18n';

export function getStockContent(key: string): ItemContent {
  return {
    label: translateEntry('labels', key),
    imageId: getStockImageId(key),
    audioId: getStockAudioId(key),
  };
}

export function getStockSynonyms(key: string): string[] {
  return translateEntry('synonyms', key)
    .split(',')
    .map(synonym => synonym.trim());
}

function translateEntry(section: 'labels' | 'synonyms', key: string): string {
  return i18n.t(`stock.${section}.${key}`, { defaultValue: '' });
}
