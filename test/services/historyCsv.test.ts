import fc from 'fast-check';
import Papa from 'papaparse';
import { buildHistoryCsv } from '../../src/services/historyCsv';
import { seedHistory } from '../support/historyData';
import { openTestServices } from '../support/testServices';
import { setTimeZone } from '../support/time';

const ENTRY = {
  boardId: 'board',
  feelingLabel: 'Angry',
  feelingImageId: null,
  size: 3,
  sizeLevels: 3,
  helperLabel: null,
  helperImageId: null,
  note: '',
  createdAt: Date.UTC(2027, 2, 10, 2, 5),
};

function exportRows(...entries: object[]): Record<string, string>[] {
  const csv = buildHistoryCsv(
    entries.map(fields => ({ ...ENTRY, ...fields })) as never,
    [{ id: 'board', name: 'My feelings' }],
  );
  return Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  }).data;
}

test('a row has the local time, and the size and the scale in separate columns', () => {
  setTimeZone('America/New_York');

  expect(exportRows({ helperLabel: 'Hug', note: 'After school' })).toEqual([
    {
      Date: '2027-03-09',
      Time: '21:05',
      Board: 'My feelings',
      Feeling: 'Angry',
      Size: '3',
      'Out of': '3',
      'Size from 1 to 5': '5',
      Helper: 'Hug',
      Note: 'After school',
    },
  ]);
});

test('feelings without a label get a name for each picture', () => {
  const imageIds = [
    'stock:image:sad',
    '3f2a9c1d-0000.jpg',
    '77b0e4aa-0000.jpg',
  ];

  const rows = exportRows(
    ...imageIds.map(feelingImageId => ({ feelingLabel: '', feelingImageId })),
  );

  expect(rows.map(row => row.Feeling)).toEqual([
    'Sad (picture)',
    'Picture 3f2a9c1d',
    'Picture 77b0e4aa',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  '%j stays text',
  text => {
    expect(
      exportRows({ feelingLabel: text, helperLabel: text, note: text }),
    ).toMatchObject([
      { Feeling: `'${text}`, Helper: `'${text}`, Note: `'${text}` },
    ]);
  },
);

test('any note is read back whole and never as a formula', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'=+-@",;\t\r\n '),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );

  fc.assert(
    fc.property(fc.array(fc.string({ unit }), { minLength: 1 }), notes => {
      const cells = exportRows(...notes.map(note => ({ note }))).map(
        row => row.Note,
      );

      expect(cells).toEqual(
        notes.map(note => (/^[=+\-@\t\r]/.test(note) ? `'${note}` : note)),
      );
    }),
  );
});

test('the shared file is a dated CSV in UTF-8 with a byte order mark', async () => {
  const { services, phone, profileId } = await openTestServices();
  await seedHistory(services, profileId, [{ note: 'Très fâché 😠' }]);

  await services.history.exportCsv({ profileId, boardId: null }, 7, {
    destination: 'share',
  });

  const [{ name, mime, bytes }] = phone.fileExchange.sharedFiles;
  expect([name, mime]).toEqual(['Feelings history 2027-03-10.csv', 'text/csv']);
  expect(Buffer.from(bytes).toString('utf8')).toMatch(
    /^\uFEFFDate,.*Très fâché 😠$/su,
  );
});
