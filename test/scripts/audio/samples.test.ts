import fc from 'fast-check';
import {
  getLoudnessDb,
  normalizeLoudness,
  trimSilence,
} from '../../../scripts/audio/samples';

function createSignal(samples: number[]) {
  return { sampleRate: 100, samples: Float64Array.from(samples) };
}

test('normalizing reaches the target loudness from any input level', () => {
  const audibleSamples = fc.array(
    fc.double({ min: 0.001, max: 1, noNaN: true }),
    { minLength: 1, maxLength: 100 },
  );

  fc.assert(
    fc.property(audibleSamples, samples => {
      const signal = normalizeLoudness(createSignal(samples), -14);

      expect(getLoudnessDb(signal)).toBeCloseTo(-14);
    }),
  );
});

test('trimming leaves the padding on each side', () => {
  const signal = trimSilence(createSignal([0, 0, 0, 1, 0, 0, 0]), 0.01);

  expect([...signal.samples]).toEqual([0, 1, 0]);
});

test('trimming keeps a pause between words', () => {
  const signal = trimSilence(createSignal([0, 1, 0, 0, -1, 0]), 0);

  expect([...signal.samples]).toEqual([1, 0, 0, -1]);
});
