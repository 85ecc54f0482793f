/** Each returns the bundled asset of a catalog key, or null for an unknown key. */
export { getStockAudioAsset } from '../generated/stockAudio';
export { getStockImageAsset } from '../generated/stockImages';
