import { pick, saveDocuments } from '@react-native-documents/picker';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { createFileExchange } from '../../../src/adapters/native/fileExchange';
import { emitAppStatuses } from './support/appState';
import { disk, resetDisk } from './support/blobUtilMock';
import {
  createNativeError,
  flushPromises,
  setPlatform,
} from './support/platform';

jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = createNativeError('user canceled', 'OPERATION_CANCELED');
const BOARD_FILE = {
  path: '/app/cache/Day #1.cwboard',
  mime: 'application/zip',
};
const BOARD_URI = 'file:///app/cache/Day%20%231.cwboard';
const CONTENT_URI = 'content://mail/attachment%3A1';

let exchange: ReturnType<typeof createFileExchange>;

beforeEach(() => {
  resetDisk();
  setPlatform('android');
  exchange = createFileExchange();
});

describe('picking', () => {
  test('returns the picked file', async () => {
    jest.mocked(pick).mockResolvedValue([{ uri: CONTENT_URI }] as never);
    expect(await exchange.pickFile()).toEqual({ uri: CONTENT_URI });
  });

  test("reports the picked file's size", async () => {
    jest
      .mocked(pick)
      .mockResolvedValue([{ uri: CONTENT_URI, size: 512 }] as never);
    expect(await exchange.pickFile()).toMatchObject({ bytes: 512 });
  });

  test('returns null when cancelled', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);
    expect(await exchange.pickFile()).toBeNull();
  });

  test('passes on another error', async () => {
    jest
      .mocked(pick)
      .mockRejectedValue(createNativeError('busy', 'ASYNC_OP_IN_PROGRESS'));
    await expect(exchange.pickFile()).rejects.toThrow('busy');
  });

  test.each([
    [BOARD_URI, BOARD_FILE.path],
    [CONTENT_URI, CONTENT_URI],
  ])('copies %s from %s', async (uri, expectedSource) => {
    disk.files.set(expectedSource, 'zip');
    await exchange.copyExternalFile({ uri }, '/target');
    expect(disk.files.get('/target')).toBe('zip');
  });
});

describe('sharing', () => {
  afterEach(() => jest.useRealTimers());

  test('on Android, no result after the return means unknown', async () => {
    jest.useFakeTimers();
    jest.mocked(Share.open).mockReturnValue(new Promise(jest.fn()));
    const result = exchange.shareFile(BOARD_FILE);
    emitAppStatuses('background', 'active');
    await jest.runAllTimersAsync();
    expect(await result).toBe('unknown');
  });

  test('passes an encoded URL and the type', async () => {
    jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
    await exchange.shareFile(BOARD_FILE);
    expect(Share.open).toHaveBeenCalledWith({
      url: BOARD_URI,
      type: 'application/zip',
      failOnCancel: false,
    });
  });

  test.each([
    ['android', true, 'sent'],
    ['android', false, 'unknown'],
    ['ios', true, 'sent'],
    ['ios', false, 'cancelled'],
  ] as const)(
    'on %s, a success of %s means %s',
    async (os, success, expectedResult) => {
      setPlatform(os);
      jest.mocked(Share.open).mockResolvedValue({ success, message: '' });
      expect(await exchange.shareFile(BOARD_FILE)).toBe(expectedResult);
    },
  );
});

describe('saving', () => {
  test('saves a copy of a board under its own extension', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ uri: CONTENT_URI, name: null, error: null }]);
    expect(await exchange.saveFile(BOARD_FILE)).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [BOARD_URI],
      fileName: 'Day #1.cwboard',
      mimeType: 'application/octet-stream',
      copy: true,
    });
  });

  test('returns false when cancelled', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);
    expect(await exchange.saveFile(BOARD_FILE)).toBe(false);
  });

  test('rejects when the result carries an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([
        { uri: CONTENT_URI, name: null, error: 'No data was copied' },
      ]);
    await expect(exchange.saveFile(BOARD_FILE)).rejects.toThrow(
      'No data was copied',
    );
  });
});

describe('opened files', () => {
  let listener: jest.Mock;

  function emitUrl(url: string) {
    jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });
    return flushPromises();
  }

  beforeEach(() => {
    listener = jest.fn();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    jest
      .mocked(Linking.addEventListener)
      .mockReturnValue({ remove: jest.fn() } as never);
  });

  test('reports a file opened while the app runs', async () => {
    exchange.subscribeToOpenedFiles(listener);
    await emitUrl(CONTENT_URI);
    expect(listener).toHaveBeenCalledWith({ uri: CONTENT_URI });
  });

  test('reports the size that MainActivity appended to a content URI', async () => {
    exchange.subscribeToOpenedFiles(listener);
    await emitUrl(`${CONTENT_URI}#bytes=3000000000`);
    expect(listener).toHaveBeenCalledWith({ uri: CONTENT_URI, bytes: 3e9 });
  });

  test('reports the size of an iOS launch file', async () => {
    setPlatform('ios');
    disk.files.set(BOARD_FILE.path, 'zip');
    jest.mocked(Linking.getInitialURL).mockResolvedValue(BOARD_URI);
    exchange.subscribeToOpenedFiles(listener);
    await flushPromises();
    expect(listener).toHaveBeenCalledWith({ uri: BOARD_URI, bytes: 3 });
  });

  test('ignores a URL that is not a file', async () => {
    exchange.subscribeToOpenedFiles(listener);
    await emitUrl('https://example.com/board');
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the launch file once over two subscriptions', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(CONTENT_URI);
    const unsubscribe = exchange.subscribeToOpenedFiles(listener);
    await flushPromises();
    unsubscribe();
    exchange.subscribeToOpenedFiles(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[{ uri: CONTENT_URI }]]);
  });

  test('keeps the launch file for the next subscriber when the first has left', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(CONTENT_URI);
    exchange.subscribeToOpenedFiles(jest.fn())();
    await flushPromises();
    exchange.subscribeToOpenedFiles(listener);
    expect(listener).toHaveBeenCalledWith({ uri: CONTENT_URI });
  });

  test('clears the iOS Inbox of all but the launch file', async () => {
    setPlatform('ios');
    disk.files.set('/app/documents/Inbox/Old.cwboard', 'zip');
    disk.files.set('/app/documents/Inbox/Zoë day.cwboard', 'zip');
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValue(
        'file:///private/app/documents/Inbox/Zoe%CC%88%20day.cwboard',
      );
    exchange.subscribeToOpenedFiles(listener);
    await flushPromises();
    expect([...disk.files.keys()]).toEqual([
      '/app/documents/Inbox/Zoë day.cwboard',
    ]);
  });
});
