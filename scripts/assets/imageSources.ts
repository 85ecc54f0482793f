import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { IconifyJSON } from '@iconify-json/fluent-emoji';
import interfaceImages from '../../src/assets/stock/interfaceImages.json';
import itemImages from '../../src/assets/stock/items.json';
import { DRAWINGS_DIRECTORY } from './paths';

/** SVG markup whose `#emoji-<name>` references are still unresolved. */
export interface ImageSource {
  key: string;
  svg: string;
}

/** Maps a key to a Fluent Emoji name, or to null for `drawings/<key>.svg`. */
type EmojiNamesByKey = Record<string, string | null>;

const SVG_END_TAG = '</svg>';
const EMOJI_REFERENCE_PATTERN = /(?<=href="#emoji-)[^"]+/g;

function readDrawing(name: string): string {
  return readFileSync(path.join(DRAWINGS_DIRECTORY, `${name}.svg`), 'utf8');
}

function appendDefinitions(svg: string, definitions: string): string {
  const endIndex = svg.lastIndexOf(SVG_END_TAG);
  return `${svg.slice(0, endIndex)}<defs>${definitions}</defs>${SVG_END_TAG}`;
}

function createEmojiSvg(emojiName: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><use href="#emoji-${emojiName}"/></svg>`;
}

export function readImageSources(): ImageSource[] {
  const sharedDefinitions =
    readDrawing('shared/palette') + readDrawing('shared/symbols');
  const groups: EmojiNamesByKey[] = [
    ...Object.values(itemImages),
    interfaceImages,
  ];
  return groups
    .flatMap(group => Object.entries(group))
    .map(([key, emojiName]) => ({
      key,
      svg:
        emojiName === null
          ? appendDefinitions(readDrawing(key), sharedDefinitions)
          : createEmojiSvg(emojiName),
    }));
}

/** Parses 100 MB of JSON, so call it only when an image must be rendered. */
export function readEmojiSet(): IconifyJSON {
  const filePath = require.resolve('@iconify-json/fluent-emoji/icons.json');
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Defines a `<symbol>` for each `#emoji-<name>` that the source refers to. */
export function resolveEmojiReferences(
  { key, svg }: ImageSource,
  emojiSet: IconifyJSON,
): string {
  const emojiNames = new Set(svg.match(EMOJI_REFERENCE_PATTERN));
  const symbols = [...emojiNames].map(emojiName => {
    const icon = emojiSet.icons[emojiName];
    if (icon === undefined) {
      throw new Error(
        `Image "${key}" refers to unknown Fluent Emoji "${emojiName}"`,
      );
    }
    return `<symbol id="emoji-${emojiName}" viewBox="0 0 32 32">${icon.body}</symbol>`;
  });
  return appendDefinitions(svg, symbols.join(''));
}
