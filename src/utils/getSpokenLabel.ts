import { getStockKey } from '../domain/stockIds';
import type { ItemContent } from '../domain/types';
import { i18n } from '../i18n';

/** A name for an item whose label may be blank: its stock picture's name, or "Picture". */
export function getSpokenLabel({
  label,
  imageId,
}: Pick<ItemContent, 'label' | 'imageId'>): string {
  if (label !== '') {
    return label;
  }
  const stockKey = imageId === null ? null : getStockKey(imageId);
  const fallback = i18n.t('common.picture');
  return stockKey === null
    ? fallback
    : i18n.t(`stock.labels.${stockKey}`, fallback);
}
