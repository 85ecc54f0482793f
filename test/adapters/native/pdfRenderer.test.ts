import { generatePDF } from 'react-native-html-to-pdf';
import { pdfRenderer } from '../../../src/adapters/native/pdfRenderer';
import { StorageFullError } from '../../../src/domain/errors';
import { createBundledSource } from './support/assets';
import { disk, resetDisk } from './support/blobUtilMock';
import { setPlatform } from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const REQUEST = {
  html: '<p></p>',
  pageWidth: 595.28,
  pageHeight: 841.89,
  targetPath: '/app/cache/Board.pdf',
};

beforeEach(() => {
  resetDisk();
  jest.mocked(generatePDF).mockImplementation(async () => {
    disk.files.set('/tmp/PDF_1.pdf', 'pdf');
    return { filePath: '/tmp/PDF_1.pdf' };
  });
});

test.each([
  [
    'Android',
    'src_assets_apple',
    'file:///android_res/drawable/src_assets_apple',
  ],
  [
    'iOS',
    'file:///Daybird.app/assets/apple.webp',
    'file:///Daybird.app/assets/apple.webp',
  ],
])(
  'locates a stock picture in an %s release build',
  async (_os, assetUri, expectedUri) => {
    expect(await pdfRenderer.getImageUri(createBundledSource(assetUri))).toBe(
      expectedUri,
    );
  },
);

test.each([
  ['ios', 'data:image/jpeg;base64,YWJj'],
  ['android', 'file:///media/photo.jpg'],
] as const)(
  'on %s, a private photo has the URI %s',
  async (os, expectedUri) => {
    setPlatform(os);
    disk.files.set('/media/photo.jpg', 'abc');
    expect(
      await pdfRenderer.getImageUri({ kind: 'file', path: '/media/photo.jpg' }),
    ).toBe(expectedUri);
  },
);

test('returns null for a missing photo', async () => {
  expect(
    await pdfRenderer.getImageUri({ kind: 'file', path: '/missing.jpg' }),
  ).toBeNull();
});

test('asks for the same unpadded page on both platforms', async () => {
  await pdfRenderer.renderPdf(REQUEST);
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, padding: 0 }),
  );
});

test('moves the PDF to targetPath', async () => {
  await pdfRenderer.renderPdf(REQUEST);
  expect([...disk.files]).toEqual([[REQUEST.targetPath, 'pdf']]);
});

test('removes the rendered file when it cannot be moved', async () => {
  disk.files.set(REQUEST.targetPath, 'old');
  await expect(pdfRenderer.renderPdf(REQUEST)).rejects.toThrow();
  expect([...disk.files]).toEqual([[REQUEST.targetPath, 'old']]);
});

test('reports a rendering that fills the disk as full storage', async () => {
  disk.freeBytes = 0;
  jest.mocked(generatePDF).mockRejectedValue(new Error('Please retry'));
  await expect(pdfRenderer.renderPdf(REQUEST)).rejects.toThrow(
    StorageFullError,
  );
});
