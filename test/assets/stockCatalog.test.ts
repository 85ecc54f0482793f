import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { getStockAudioAsset, getStockImageAsset } from '../../src/assets/stock';
import { STOCK_ITEMS } from '../../src/assets/stock/catalog';
import interfaceImages from '../../src/assets/stock/interfaceImages.json';
import {
  getStockContent,
  getStockSynonyms,
} from '../../src/assets/stock/stockContent';
import { searchItems } from '../../src/domain/itemSearch';
import { MAX_LABEL_LENGTH } from '../../src/domain/limits';
import en from '../../src/locales/en.json';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../src/assets');
const itemKeys = STOCK_ITEMS.map(item => item.key);
const imageKeys = [...itemKeys, ...Object.keys(interfaceImages)];

function listAssetPaths(directory) {
  const directoryPath = path.join(ASSETS_DIRECTORY, directory);
  return readdirSync(directoryPath).map(fileName =>
    path.join(directoryPath, fileName),
  );
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('stock catalog', () => {
  it('has at least 400 items', () => {
    expect(STOCK_ITEMS.length).toBeGreaterThanOrEqual(400);
  });

  it('has keys that are valid Android resource names', () => {
    expect(imageKeys.filter(key => !/^[a-z][a-z0-9_]*$/.test(key))).toEqual([]);
  });

  it('has no duplicate key', () => {
    expect(findDuplicates(imageKeys)).toEqual([]);
  });

  it.each(['labels', 'synonyms'])('has %s for exactly its items', section => {
    expect(Object.keys(en.stock[section]).sort()).toEqual([...itemKeys].sort());
  });

  it('has labels within the length limit', () => {
    const labels = itemKeys.map(key => getStockContent(key).label);

    expect(
      labels.filter(label => label === '' || label.length > MAX_LABEL_LENGTH),
    ).toEqual([]);
  });

  it('has a picture for every key', () => {
    expect(imageKeys.filter(key => getStockImageAsset(key) === null)).toEqual(
      [],
    );
  });

  it('has a clip for every item', () => {
    expect(itemKeys.filter(key => getStockAudioAsset(key) === null)).toEqual(
      [],
    );
  });

  it('gives no two items the same picture', () => {
    const hashes = itemKeys.map(key =>
      createHash('sha256')
        .update(
          readFileSync(
            path.join(ASSETS_DIRECTORY, `generated/images/${key}.webp`),
          ),
        )
        .digest('hex'),
    );

    expect(findDuplicates(hashes)).toEqual([]);
  });

  it('keeps pictures and clips within 12 MB', () => {
    const totalBytes = ['generated/images', 'voice']
      .flatMap(listAssetPaths)
      .reduce((sum, filePath) => sum + statSync(filePath).size, 0);

    expect(totalBytes).toBeLessThanOrEqual(12_000_000);
  });

  it.each(['unknown_key', 'constructor', '__proto__', ''])(
    'has no asset for the key "%s"',
    key => {
      expect([getStockImageAsset(key), getStockAudioAsset(key)]).toEqual([
        null,
        null,
      ]);
    },
  );

  it('gives an item its label, picture id and clip id', () => {
    expect(getStockContent('brush_teeth')).toEqual({
      label: 'Brush teeth',
      imageId: 'stock:image:brush_teeth',
      audioId: 'stock:audio:brush_teeth',
    });
  });
});

describe('stock synonyms', () => {
  const items = itemKeys.map(key => ({
    ...getStockContent(key),
    synonyms: getStockSynonyms(key),
  }));

  it.each([
    ['potty', 'Toilet'],
    ['toilet', 'Potty'],
    ['pyjamas', 'Pajamas'],
    ['nappy', 'Diaper'],
    ['jumper', 'Sweater'],
    ['plaster', 'Bandage'],
    ['maths', 'Math'],
    ['mum', 'Mom'],
    ['xray', 'X-ray'],
    ['tshirt', 'Shirt'],
    ['washing hands', 'Wash hands'],
    ['brushing teeth', 'Brush teeth'],
    ['getting dressed', 'Get dressed'],
  ])('finds by "%s" the item "%s"', (query, expectedLabel) => {
    expect(searchItems(items, query).map(item => item.label)).toContain(
      expectedLabel,
    );
  });
});
