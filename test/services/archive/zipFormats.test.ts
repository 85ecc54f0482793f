import {
  describeData,
  importFile,
  openFile,
  readEntries,
  readFixture,
} from '../../support/archive';
import { openTestServices } from '../../support/testServices';
import { writeZipFile } from '../../support/zipWriter';

describe.each([
  ['zip64 records', { isZip64: true }],
  ['data descriptors', { hasDataDescriptors: true }],
  ['zip64 data descriptors', { isZip64: true, hasDataDescriptors: true }],
])('a file with %s', (_description, format) => {
  const file = writeZipFile(readEntries(), format);

  test('imports like the clean one', async () => {
    const expected = await openTestServices();
    await importFile(expected, readFixture());
    const actual = await openTestServices();

    await importFile(actual, file);

    expect(describeData(actual.phone)).toEqual(describeData(expected.phone));
  });

  test('is reported as damaged when it is truncated', async () => {
    const truncatedFile = { ...file, bytes: file.bytes.slice(0, -30) };

    await expect(
      openFile(await openTestServices(), truncatedFile),
    ).rejects.toMatchObject({ problem: 'damaged' });
  });
});
