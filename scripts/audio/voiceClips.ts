import path from 'node:path';
import { STOCK_ITEMS } from '../../src/assets/stock/catalog';
import { VOICE_PROMPTS } from '../../src/assets/voicePrompts';
import englishLocale from '../../src/locales/en.json';
import { VOICE_DIRECTORY } from '../assets/paths';

export interface VoiceClip {
  key: string;
  text: string;
}

export function getClipPath(key: string): string {
  return path.join(VOICE_DIRECTORY, `${key}.m4a`);
}

function getStockLabel(key: string): string {
  const labels: Record<string, string> = englishLocale.stock.labels;
  const label = labels[key];
  if (label === undefined) {
    throw new Error(`en.json has no value at stock.labels.${key}`);
  }
  return label;
}

export function listVoiceClips(): VoiceClip[] {
  return [
    ...Object.entries(VOICE_PROMPTS).map(([key, text]) => ({ key, text })),
    ...STOCK_ITEMS.map(({ key }) => ({ key, text: getStockLabel(key) })),
  ];
}

/** Returns the clips that have no file yet, and those named in `overwriteKeys`. */
export function selectClipsToGenerate(
  clips: VoiceClip[],
  overwriteKeys: string[],
  hasFile: (key: string) => boolean,
): VoiceClip[] {
  const unknownKeys = overwriteKeys.filter(
    key => !clips.some(clip => clip.key === key),
  );
  if (unknownKeys.length > 0) {
    throw new Error(
      `No stock item or voice prompt has the key: ${unknownKeys.join(', ')}`,
    );
  }
  return clips.filter(
    ({ key }) => overwriteKeys.includes(key) || !hasFile(key),
  );
}
