import { WaveFile } from 'wavefile';

/** Mono audio with samples from -1 to 1. */
export interface AudioSignal {
  sampleRate: number;
  samples: Float64Array;
}

const INT16_MAX = 32767;
const LOUDNESS_WINDOW_SECONDS = 0.2;
/** -46 dB, which is below weak consonants such as "f" and "th". */
const SILENCE_TO_PEAK_RATIO = 0.005;

export function encodeWav({ sampleRate, samples }: AudioSignal): Uint8Array {
  const file = new WaveFile();
  const integerSamples = Int16Array.from(samples, sample =>
    Math.round(sample * INT16_MAX),
  );
  file.fromScratch(1, sampleRate, '16', integerSamples);
  return file.toBuffer();
}

/** `bytes` must be a 16-bit mono WAV file. */
export function decodeWav(bytes: Uint8Array): AudioSignal {
  const file = new WaveFile(bytes);
  const { sampleRate } = file.fmt as { sampleRate: number };
  return {
    sampleRate,
    samples: file.getSamples().map(sample => sample / INT16_MAX),
  };
}

function getPeak(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function getRms(samples: Float64Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Math.sqrt(energy / samples.length);
}

/**
 * Returns the RMS level of the loudest 200 ms in dBFS. Unlike an average over
 * the whole signal, it does not depend on pauses or on the length of a decay.
 */
export function getLoudnessDb({ sampleRate, samples }: AudioSignal): number {
  const windowLength = Math.round(LOUDNESS_WINDOW_SECONDS * sampleRate);
  const hopLength = Math.round(windowLength / 10);
  let maxRms = getRms(samples.subarray(0, windowLength));
  for (
    let start = hopLength;
    start + windowLength <= samples.length;
    start += hopLength
  ) {
    maxRms = Math.max(
      maxRms,
      getRms(samples.subarray(start, start + windowLength)),
    );
  }
  return 20 * Math.log10(maxRms);
}

export function normalizeLoudness(
  signal: AudioSignal,
  targetDb: number,
): AudioSignal {
  const gain = 10 ** ((targetDb - getLoudnessDb(signal)) / 20);
  return { ...signal, samples: signal.samples.map(sample => sample * gain) };
}

/** Returns a raised-cosine gain that is 0 at `progress` 0 and 1 from `progress` 1 on. */
export function getFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

export function applyFadeOut(
  { sampleRate, samples }: AudioSignal,
  fadeSeconds: number,
): AudioSignal {
  const lastIndex = samples.length - 1;
  const fadeLength = fadeSeconds * sampleRate;
  return {
    sampleRate,
    samples: samples.map(
      (sample, index) => sample * getFadeGain((lastIndex - index) / fadeLength),
    ),
  };
}

/** Removes leading and trailing silence, except `paddingSeconds` of it on each side. */
export function trimSilence(
  { sampleRate, samples }: AudioSignal,
  paddingSeconds: number,
): AudioSignal {
  const threshold = getPeak(samples) * SILENCE_TO_PEAK_RATIO;
  const isAudible = (sample: number): boolean => Math.abs(sample) > threshold;
  const paddingLength = Math.round(paddingSeconds * sampleRate);
  const start = Math.max(0, samples.findIndex(isAudible) - paddingLength);
  const end = samples.findLastIndex(isAudible) + 1 + paddingLength;
  return { sampleRate, samples: samples.slice(start, end) };
}
