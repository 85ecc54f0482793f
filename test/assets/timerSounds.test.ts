import { readFileSync } from 'node:fs';
import path from 'node:path';
import { decodeWav, getLoudnessDb } from '../../scripts/audio/samples';
import { getTimerSoundAsset } from '../../src/assets/timerSounds';
import { TIMER_SOUNDS } from '../../src/domain/types';
import { getAssetName } from '../support/testPhone';

function readSound(name: string) {
  return decodeWav(
    readFileSync(
      path.join(__dirname, `../../src/assets/sounds/raw/timer_${name}.wav`),
    ),
  );
}

describe.each(TIMER_SOUNDS.filter(sound => sound !== 'vibrate'))(
  '%s',
  sound => {
    test('resolves to its own file', () => {
      expect(getAssetName(getTimerSoundAsset(sound))).toBe(
        `timer_${sound}.wav`,
      );
    });

    test('is shorter than 3 s', () => {
      const { samples, sampleRate } = readSound(sound);

      expect(samples.length / sampleRate).toBeLessThan(3);
    });

    test('has a loudness of -12 dBFS', () => {
      expect(getLoudnessDb(readSound(sound))).toBeCloseTo(-12, 1);
    });

    test('starts and ends without a click', () => {
      const { samples } = readSound(sound);
      const edgeSamples = [...samples.slice(0, 20), ...samples.slice(-20)];

      expect(Math.max(...edgeSamples.map(Math.abs))).toBeLessThan(0.01);
    });
  },
);

test('vibrate has no audio file', () => {
  expect(getTimerSoundAsset('vibrate')).toBeNull();
});

test('the sound that makes iOS vibrate is silent', () => {
  expect(new Set(readSound('silence').samples)).toEqual(new Set([0]));
});
