import fc from 'fast-check';
import { getFilePath, getFileUri } from '../../../src/adapters/native/fileUri';

const pathArbitrary = fc
  .string({ unit: 'grapheme' })
  .map(name => `/cache/a${name}`);

test('a path survives the round trip through its URI', () => {
  fc.assert(
    fc.property(pathArbitrary, path => {
      expect(getFilePath(getFileUri(path))).toBe(path);
    }),
  );
});

test('encodes the characters that would end the path of a URI', () => {
  expect(getFileUri('/cache/Day #1? 100%.pdf')).toBe(
    'file:///cache/Day%20%231%3F%20100%25.pdf',
  );
});
