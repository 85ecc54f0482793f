import fc from 'fast-check';
import { ArchiveError } from '../../../src/domain/archive/archiveError';
import { parseManifest } from '../../../src/domain/archive/parseManifest';
import { readManifest } from '../../support/archive';

function parseEdited(edit) {
  const manifest = readManifest();
  manifest.feelingEntries = [
    {
      id: 'entry',
      boardId: manifest.boards[0].id,
      feelingItemId: 'deleted',
      feelingLabel: 'Sad',
      size: 4,
      createdAt: manifest.exportedAt,
    },
  ];
  edit(manifest);
  return parseManifest(JSON.stringify(manifest));
}

test.each([
  ['a blank board name', ({ boards }) => (boards[0].name = '  ')],
  [
    'a board name of 41 characters',
    ({ boards }) => (boards[0].name = 'a'.repeat(41)),
  ],
  ['an unknown board type', ({ boards }) => (boards[0].type = 'chart')],
  ['4 size levels', ({ boards }) => (boards[0].sizeLevels = 4)],
  ['a wait of 9 seconds', ({ boards }) => (boards[0].waitSeconds = 9)],
  [
    'a waiting board without a duration',
    ({ boards }) => boards.push({ ...boards[0], id: 'other', type: 'waiting' }),
  ],
  [
    'a date that does not exist',
    ({ boards }) => (boards[0].createdAt = '2027-02-30T08:00:00Z'),
  ],
  ['two boards with one id', ({ boards }) => boards.push(boards[0])],
  [
    'a board of an unknown child',
    manifest =>
      Object.assign(manifest, { profiles: [{ id: 'a' }] }) &&
      (manifest.boards[0].profileId = 'b'),
  ],
  [
    'a label of 31 characters',
    ({ items }) => (items[0].label = 'a'.repeat(31)),
  ],
  [
    'a step of over 120 minutes',
    ({ items }) => (items[0].durationSeconds = 7201),
  ],
  ['two items with one id', ({ items }) => (items[1].id = items[0].id)],
  ['an item of an unknown board', ({ items }) => (items[0].boardId = 'other')],
  ['a feeling on a schedule', ({ items }) => (items[0].role = 'feeling')],
  [
    '31 steps',
    ({ items }) =>
      items.push(
        ...Array.from({ length: 28 }, (_, index) => ({
          ...items[0],
          id: `step-${index}`,
        })),
      ),
  ],
  [
    'a recording as a picture',
    ({ items }) => (items[0].imageId = items[0].audioId),
  ],
  [
    'a stock sound as a picture',
    ({ items }) => (items[0].imageId = 'stock:audio:happy'),
  ],
  ['two media records with one id', ({ media }) => media.push(media[0])],
  [
    'one file as picture and recording',
    ({ media }) => (media[1].fileName = media[0].fileName),
  ],
  [
    'a file name with a directory',
    ({ media }) => (media[0].fileName = 'a\\photo.png'),
  ],
  [
    'an entry above its own size levels',
    ({ feelingEntries }) => (feelingEntries[0].sizeLevels = 3),
  ],
  [
    'an entry of an unknown board',
    ({ feelingEntries }) => (feelingEntries[0].boardId = 'other'),
  ],
  [
    'a note of 501 characters',
    ({ feelingEntries }) => (feelingEntries[0].note = 'a'.repeat(501)),
  ],
  [
    "a child's name of 21 characters",
    manifest => (manifest.profiles = [{ id: 'a', name: 'a'.repeat(21) }]),
  ],
  ['format version 0', manifest => (manifest.formatVersion = 0)],
])('%s is refused as damaged', (_description, edit) => {
  expect(() => parseEdited(edit)).toThrow(
    expect.objectContaining({ problem: 'damaged' }),
  );
});

test('a reference to unlisted media is refused as missing media', () => {
  expect(() => parseEdited(({ media }) => media.pop())).toThrow(
    expect.objectContaining({ problem: 'missingMedia' }),
  );
});

test('a picture type that phones cannot show is refused as unsupported', () => {
  expect(() =>
    parseEdited(({ media }) => (media[0].mime = 'image/svg+xml')),
  ).toThrow(expect.objectContaining({ problem: 'unsupportedMedia' }));
});

test('a label of 30 emoji is within the limit', () => {
  const label = '😀'.repeat(30);

  expect(
    parseEdited(({ items }) => (items[0].label = label)).content.items[0].label,
  ).toBe(label);
});

test("an entry without size levels takes its board's", () => {
  const { content } = parseEdited(({ boards, feelingEntries }) => {
    boards[0].sizeLevels = 3;
    feelingEntries[0].size = 2;
  });

  expect(content.feelingEntries[0].sizeLevels).toBe(3);
});

test("an entry is checked against its own size levels, not its board's", () => {
  const { content } = parseEdited(({ boards, feelingEntries }) => {
    boards[0].sizeLevels = 3;
    feelingEntries[0].sizeLevels = 5;
  });

  expect(content.feelingEntries[0].size).toBe(4);
});

test('any value in any field is accepted or refused with a cause', () => {
  const listName = fc.constantFrom(
    'boards',
    'items',
    'media',
    'feelingEntries',
  );
  fc.assert(
    fc.property(listName, fc.nat(), fc.jsonValue(), (name, keyIndex, value) => {
      try {
        parseEdited(manifest => {
          const keys = Object.keys(manifest[name][0]);
          manifest[name][0][keys[keyIndex % keys.length]] = value;
        });
        return true;
      } catch (error) {
        return error instanceof ArchiveError;
      }
    }),
  );
});
