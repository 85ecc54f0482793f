import { strFromU8, strToU8 } from 'fflate';
import {
  createZipFile,
  describeData,
  dumpState,
  editManifest,
  importFile,
  listBoardNames,
  listFixtures,
  openFile,
  readEntries,
  readFixture,
  readMediaBytes,
} from '../../support/archive';
import { openTestServices } from '../../support/testServices';
import { writeZipFile } from '../../support/zipWriter';

const entries = readEntries();
const manifestText = strFromU8(entries['manifest.json']);
const zipLayouts = Object.entries({
  'zip64 records': { isZip64: true },
  'data descriptors': { hasDataDescriptors: true },
  'zip64 data descriptors': { isZip64: true, hasDataDescriptors: true },
}).map(([name, format]) => [name, writeZipFile(entries, format)] as const);

function renameEntries(getPath) {
  return Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => [getPath(path), bytes]),
  );
}

function listPhotos(phone) {
  return phone.database
    .query(
      'SELECT DISTINCT imageId FROM board_items JOIN boards ON boards.id = boardId ORDER BY sortIndex',
    )
    .map(({ imageId }) => readMediaBytes(phone, imageId));
}

test.each(listFixtures('valid_'))('%s imports', async name => {
  const context = await openTestServices();

  await importFile(context, readFixture(name));

  expect(describeData(context.phone).items.map(item => item.label)).toEqual([
    'Towel',
    'Goggles',
    'Pool',
  ]);
});

test('a second file with the same ids leaves the first board its photo', async () => {
  const context = await openTestServices();
  const otherFile = readFixture('valid_same_ids_other_photo.cwboard');

  await importFile(context, readFixture());
  await importFile(context, otherFile);

  expect(listPhotos(context.phone)).toEqual([
    entries['photo.png'],
    readEntries(otherFile)['photo.png'],
  ]);
});

test.each([
  [
    'a byte order mark',
    createZipFile({
      ...entries,
      'manifest.json': strToU8(`\uFEFF${manifestText}`),
    }),
  ],
  [
    'CRLF line ends',
    createZipFile({
      ...entries,
      'manifest.json': strToU8(manifestText.replace(/\n/g, '\r\n')),
    }),
  ],
  [
    'backslashes in its paths',
    createZipFile(renameEntries(path => `Swim lesson\\${path}`)),
  ],
  [
    'paths that start with ./',
    createZipFile(renameEntries(path => `./${path}`)),
  ],
  [
    'nested directories',
    createZipFile({
      'a/': new Uint8Array(),
      ...renameEntries(path => `a/b/${path}`),
    }),
  ],
  [
    'macOS metadata',
    createZipFile({
      ...entries,
      '.DS_Store': strToU8('x'),
      '__MACOSX/manifest.json': strToU8('x'),
    }),
  ],
  [
    'another zip around it',
    createZipFile({
      'Swim.cwboard': readFixture().bytes,
      '__MACOSX/._Swim.cwboard': strToU8('x'),
    }),
  ],
  [
    'a decomposed file name',
    editManifest(manifest => (manifest.media[0].fileName = 'caf\u00e9.png'), {
      extraEntries: { 'cafe\u0301.png': entries['photo.png'] },
    }),
  ],
  [
    'unknown fields',
    editManifest(manifest =>
      Object.assign(manifest.boards[0], { color: 'red' }),
    ),
  ],
  [
    'a time zone offset',
    editManifest(
      manifest => (manifest.boards[0].createdAt = '2027-01-04T09:00:00+01:00'),
    ),
  ],
  [
    'two media records for one file',
    editManifest(manifest => {
      manifest.media.push({ ...manifest.media[0], id: 'twin' });
      manifest.items[1].imageId = 'twin';
    }),
  ],
  ...zipLayouts,
])('a file with %s imports like the clean one', async (_description, file) => {
  const expected = await openTestServices();
  await importFile(expected, readFixture());
  const actual = await openTestServices();

  await importFile(actual, file);

  expect(describeData(actual.phone)).toEqual(describeData(expected.phone));
});

function corruptPhoto() {
  const bytes = Buffer.from(readFixture().bytes);
  bytes[bytes.indexOf('photo.png') + 40] += 1;
  return { name: 'board.cwboard', bytes };
}

test.each([
  ...zipLayouts.map(([name, file]) => [
    `a truncated file with ${name}`,
    'damaged',
    { ...file, bytes: file.bytes.slice(0, -30) },
  ]),
  ['invalid_file_name', 'damaged', readFixture('invalid_file_name.cwboard')],
  [
    'invalid_format_version',
    'newerVersion',
    readFixture('invalid_format_version.cwboard'),
  ],
  [
    'invalid_missing_media',
    'missingMedia',
    readFixture('invalid_missing_media.cwboard'),
  ],
  ['invalid_text', 'notBoardFile', readFixture('invalid_text.cwboard')],
  ['invalid_truncated', 'damaged', readFixture('invalid_truncated.cwboard')],
  [
    'an empty file',
    'notBoardFile',
    { name: 'a.cwboard', bytes: new Uint8Array() },
  ],
  [
    'a zip of other files',
    'notBoardFile',
    createZipFile({ 'notes.txt': strToU8('x') }),
  ],
  [
    "another program's manifest",
    'notBoardFile',
    createZipFile({ 'manifest.json': strToU8('{"name":"x"}') }),
  ],
  [
    'a manifest that is not JSON',
    'damaged',
    createZipFile({ 'manifest.json': strToU8('{"formatV') }),
  ],
  ['a changed byte in a photo', 'damaged', corruptPhoto()],
  [
    'a zip of two board files',
    'multipleArchives',
    createZipFile({
      'a.cwboard': readFixture().bytes,
      'b.cwboard': readFixture().bytes,
    }),
  ],
  [
    'two zips around a board file',
    'notBoardFile',
    createZipFile({
      'a.zip': createZipFile({ 'b.cwboard': readFixture().bytes }).bytes,
    }),
  ],
])(
  '%s is refused as %s, and nothing is written',
  async (_description, problem, file) => {
    const context = await openTestServices();
    const stateBefore = dumpState(context.phone);

    await expect(openFile(context, file)).rejects.toMatchObject({ problem });

    expect(dumpState(context.phone)).toEqual(stateBefore);
  },
);

test('a path that leaves the archive is refused before extraction', async () => {
  const context = await openTestServices();

  await expect(
    openFile(
      context,
      createZipFile({ ...entries, '..\\other.png': strToU8('x') }),
    ),
  ).rejects.toMatchObject({ problem: 'damaged' });

  expect(context.phone.zipArchiver.extractionCount).toBe(0);
});

test('a file that unpacks to more than the free space is refused before extraction', async () => {
  const context = await openTestServices();
  context.phone.fileStorage.freeBytes = 50_000;

  await expect(
    openFile(
      context,
      createZipFile({ ...entries, 'large.bin': new Uint8Array(100_000) }),
    ),
  ).rejects.toThrow('Storage is full');

  expect(context.phone.zipArchiver.extractionCount).toBe(0);
});

test('a clashing name gets the next free number', async () => {
  const context = await openTestServices();

  for (let index = 0; index < 3; index += 1) {
    await importFile(context, readFixture());
  }

  expect(listBoardNames(context.phone)).toEqual([
    'Swim lesson',
    'Swim lesson (2)',
    'Swim lesson (3)',
  ]);
});

test('equal names within one file are numbered, within 40 characters', async () => {
  const context = await openTestServices();
  const file = editManifest(({ boards }) => {
    boards[0].name = '😀'.repeat(40);
    boards.push({ ...boards[0], id: 'second', sortIndex: 1 });
  });

  await importFile(context, file);

  expect(listBoardNames(context.phone)).toEqual([
    '😀'.repeat(40),
    `${'😀'.repeat(36)} (2)`,
  ]);
});

test('a file that no record uses is not stored', async () => {
  const context = await openTestServices();

  await importFile(
    context,
    editManifest(({ items }) => items.forEach(item => (item.audioId = null))),
  );

  expect(context.phone.fileStorage.listFiles('/data/media')).toHaveLength(1);
});
