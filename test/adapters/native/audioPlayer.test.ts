import { Sound } from 'react-native-nitro-sound';
import { createAudioPlayer } from '../../../src/adapters/native/audioPlayer';
import { createBundledSource } from './support/assets';
import { flushPromises } from './support/platform';

jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    startPlayer: jest.fn(),
    stopPlayer: jest.fn(),
    addPlaybackEndListener: jest.fn(),
  },
}));

const sound = jest.mocked(Sound);
const FIRST_SOURCE = { kind: 'file', path: '/media/first.m4a' } as const;
const SECOND_SOURCE = { kind: 'file', path: '/media/second.m4a' } as const;

function endPlayback(playbackIndex: number) {
  sound.addPlaybackEndListener.mock.calls[playbackIndex][0]({
    duration: 1,
    currentPosition: 1,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
});

test.each([
  [
    'an Android release',
    'src_assets_voice_all_done',
    'android.resource://app.daybird/raw/src_assets_voice_all_done',
  ],
  [
    'an iOS release',
    'file:///My%20Apps/Daybird.app/all_done.m4a',
    '/My Apps/Daybird.app/all_done.m4a',
  ],
  [
    'a debug',
    'http://localhost:8081/assets/all_done.m4a?platform=ios',
    'http://localhost:8081/assets/all_done.m4a?platform=ios',
  ],
])(
  'locates a bundled clip in %s build',
  async (_build, assetUri, expectedUri) => {
    createAudioPlayer().play(createBundledSource(assetUri));
    await flushPromises();
    expect(sound.startPlayer).toHaveBeenCalledWith(expectedUri);
  },
);

test('resolves with ended when the sound ends', async () => {
  const playback = createAudioPlayer().play(FIRST_SOURCE);
  await flushPromises();
  endPlayback(0);
  expect(await playback).toBe('ended');
});

test('resolves with ended when an interrupted sound reports no end', async () => {
  const onSettled = jest.fn();
  createAudioPlayer().play(FIRST_SOURCE).then(onSettled);
  await jest.advanceTimersByTimeAsync(35_000);
  expect(onSettled).toHaveBeenCalledWith('ended');
});

test('resolves with stopped after stop', async () => {
  const player = createAudioPlayer();
  const playback = player.play(FIRST_SOURCE);
  await flushPromises();
  await player.stop();
  expect(await playback).toBe('stopped');
});

test('resolves with stopped when another sound replaces it', async () => {
  const player = createAudioPlayer();
  const playback = player.play(FIRST_SOURCE);
  await flushPromises();
  player.play(SECOND_SOURCE);
  expect(await playback).toBe('stopped');
});

test('never starts a sound that was replaced while it waited', async () => {
  const player = createAudioPlayer();
  player.play(FIRST_SOURCE);
  player.play(SECOND_SOURCE);
  await flushPromises();
  expect(sound.startPlayer.mock.calls).toEqual([[SECOND_SOURCE.path]]);
});

test('does not take a late end of the previous sound for its own', async () => {
  const player = createAudioPlayer();
  player.play(FIRST_SOURCE);
  await flushPromises();
  const playback = player.play(SECOND_SOURCE);
  await flushPromises();
  endPlayback(0);
  await player.stop();
  expect(await playback).toBe('stopped');
});

test('holds a stop back until the start has finished', async () => {
  sound.startPlayer.mockReturnValue(new Promise(() => {}));
  const player = createAudioPlayer();
  player.play(FIRST_SOURCE);
  await flushPromises();
  sound.stopPlayer.mockClear();
  player.stop();
  await flushPromises();
  expect(sound.stopPlayer).not.toHaveBeenCalled();
});

test('rejects when the sound cannot be played', async () => {
  sound.startPlayer.mockRejectedValue(new Error('MediaPlayer error'));
  await expect(createAudioPlayer().play(FIRST_SOURCE)).rejects.toThrow(
    'MediaPlayer error',
  );
});
