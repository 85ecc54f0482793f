import { inspectListing } from '../../../src/domain/archive/listing';

const MEGABYTE = 1024 ** 2;

function createEntry(path, size = 0) {
  return { path, size, isDirectory: false };
}

function createListing({ entryCount = 2, manifestBytes = 0, mediaBytes = 0 }) {
  return [
    createEntry('manifest.json', manifestBytes),
    ...Array.from({ length: entryCount - 1 }, (_, index) =>
      createEntry(`${index}.jpg`, index === 0 ? mediaBytes : 0),
    ),
  ];
}

describe.each([
  ['entryCount', 20_000],
  ['manifestBytes', 100 * MEGABYTE],
  ['mediaBytes', 2048 * MEGABYTE],
])('%s', (key, limit) => {
  test('is accepted at its limit', () => {
    expect(inspectListing(createListing({ [key]: limit })).mainPath).toBe(
      'manifest.json',
    );
  });

  test('is refused above its limit', () => {
    expect(() => inspectListing(createListing({ [key]: limit + 1 }))).toThrow(
      expect.objectContaining({ problem: 'tooLarge' }),
    );
  });
});

test.each([
  '../a.png',
  'a/../../b.png',
  '/a.png',
  '\\a.png',
  'C:\\a.png',
  './manifest.json',
])('the extra entry %s is refused', path => {
  expect(() =>
    inspectListing([createEntry('manifest.json'), createEntry(path)]),
  ).toThrow(expect.objectContaining({ problem: 'damaged' }));
});

test('two dots inside a name are allowed', () => {
  expect(inspectListing([createEntry('Wait.../manifest.json')]).mainPath).toBe(
    'Wait.../manifest.json',
  );
});

test.each(['manifest.json', 'Swim.cwboard'])(
  'a zip whose %s needs a password is refused as encrypted',
  path => {
    expect(() =>
      inspectListing([{ ...createEntry(path), isEncrypted: true }]),
    ).toThrow(expect.objectContaining({ problem: 'encrypted' }));
  },
);
