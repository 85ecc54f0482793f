import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import emojiPackage from '@iconify-json/fluent-emoji/package.json';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import {
  type ImageSource,
  readEmojiSet,
  readImageSources,
  resolveEmojiReferences,
} from './imageSources';
import { GENERATED_DIRECTORY, IMAGES_DIRECTORY } from './paths';
import { writeFileIfChanged } from './writeFileIfChanged';

const IMAGE_PIXELS = 512;
const WEBP_OPTIONS = { quality: 86, alphaQuality: 80, smartSubsample: true };
const HASHES_PATH = path.join(GENERATED_DIRECTORY, 'imageHashes.json');

type HashesByKey = Record<string, string>;

function getImagePath(key: string): string {
  return path.join(IMAGES_DIRECTORY, `${key}.webp`);
}

/** Covers every input that determines the rendered file. */
function computeHash({ svg }: ImageSource): string {
  const inputs = [svg, emojiPackage.version, IMAGE_PIXELS, WEBP_OPTIONS];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

async function readStoredHashes(): Promise<HashesByKey> {
  return existsSync(HASHES_PATH)
    ? JSON.parse(await readFile(HASHES_PATH, 'utf8'))
    : {};
}

async function renderImages(sources: ImageSource[]): Promise<void> {
  const emojiSet = readEmojiSet();
  const semaphore = new Semaphore(availableParallelism());
  await Promise.all(
    sources.map(source =>
      semaphore.runExclusive(() =>
        sharp(Buffer.from(resolveEmojiReferences(source, emojiSet)))
          .resize(IMAGE_PIXELS, IMAGE_PIXELS)
          .webp(WEBP_OPTIONS)
          .toFile(getImagePath(source.key)),
      ),
    ),
  );
}

async function removeUnlistedImages(sources: ImageSource[]): Promise<void> {
  const listedPaths = new Set(sources.map(({ key }) => getImagePath(key)));
  for (const fileName of await readdir(IMAGES_DIRECTORY)) {
    const imagePath = path.join(IMAGES_DIRECTORY, fileName);
    if (!listedPaths.has(imagePath)) {
      await rm(imagePath);
    }
  }
}

/** Renders the missing and stale images, and returns their count. */
export async function generateImages(): Promise<number> {
  await mkdir(IMAGES_DIRECTORY, { recursive: true });
  const sources = readImageSources();
  const storedHashes = await readStoredHashes();
  const hashes: HashesByKey = Object.fromEntries(
    sources.map(source => [source.key, computeHash(source)]),
  );
  const staleSources = sources.filter(
    ({ key }) =>
      hashes[key] !== storedHashes[key] || !existsSync(getImagePath(key)),
  );

  if (staleSources.length > 0) {
    await renderImages(staleSources);
  }
  await removeUnlistedImages(sources);
  await writeFileIfChanged(HASHES_PATH, Buffer.from(JSON.stringify(hashes)));
  return staleSources.length;
}
