import { Sound } from 'react-native-nitro-sound';
import { createAudioRecorder } from '../../../src/adapters/native/audioRecorder';
import { disk, resetDisk } from './support/blobUtilMock';

jest.mock(
  'react-native-blob-util',
  () => require('./support/blobUtilMock').blobUtil,
);
jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  },
}));

const sound = jest.mocked(Sound);

function emitProgress(currentPosition: number, currentMetering: number) {
  sound.addRecordBackListener.mock.calls[0][0]({
    currentPosition,
    currentMetering,
  });
}

beforeEach(() => {
  resetDisk();
  sound.startRecorder.mockImplementation(async (path = '') => {
    disk.files.set(path, 'audio');
    return `file://${path}`;
  });
});

test('records mono to an m4a path in the cache, with metering', async () => {
  await createAudioRecorder().start(jest.fn());
  expect(sound.startRecorder).toHaveBeenCalledWith(
    expect.stringMatching(/^\/app\/cache\/recording-.+\.m4a$/),
    expect.objectContaining({ AudioChannels: 1 }),
    true,
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %i dB as the level %d', async (decibels, level) => {
  const onProgress = jest.fn();
  await createAudioRecorder().start(onProgress);
  emitProgress(120, decibels);
  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 120, level });
});

test('returns the file with its duration in whole milliseconds', async () => {
  const recorder = createAudioRecorder();
  await recorder.start(jest.fn());
  emitProgress(1500.4, -20);
  expect(await recorder.stop()).toEqual({
    path: [...disk.files.keys()][0],
    mime: 'audio/mp4',
    durationMs: 1500,
  });
});

test('stops a recording whose start is still pending', async () => {
  const recorder = createAudioRecorder();
  recorder.start(jest.fn());
  await recorder.stop();
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

test('removes the file when stopping fails', async () => {
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  const recorder = createAudioRecorder();
  await recorder.start(jest.fn());
  await expect(recorder.stop()).rejects.toThrow('stop failed');
  expect(disk.files.size).toBe(0);
});

test('can start again after a failed start', async () => {
  sound.startRecorder.mockRejectedValueOnce(new Error('permission denied'));
  const recorder = createAudioRecorder();
  await expect(recorder.start(jest.fn())).rejects.toThrow('permission denied');
  await expect(recorder.start(jest.fn())).resolves.toBeUndefined();
});

test('refuses a second start', async () => {
  const recorder = createAudioRecorder();
  await recorder.start(jest.fn());
  await expect(recorder.start(jest.fn())).rejects.toThrow('Already recording');
});

test('refuses a stop with no recording', async () => {
  await expect(createAudioRecorder().stop()).rejects.toThrow('no recording');
});
