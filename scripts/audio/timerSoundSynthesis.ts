import type { TimerSound } from '../../src/domain/types';
import {
  applyFadeOut,
  getFadeGain,
  normalizeLoudness,
  type AudioSignal,
} from './samples';

interface Overtone {
  /** Multiple of the note's fundamental frequency. */
  ratio: number;
  amplitude: number;
  /** Time for the amplitude to fall to 1/e. */
  decaySeconds: number;
}

interface Note {
  midiNumber: number;
  startSeconds: number;
  amplitude: number;
}

interface SoundDefinition {
  attackSeconds: number;
  overtones: Overtone[];
  notes: Note[];
}

const SAMPLE_RATE = 22050;
const DURATION_SECONDS = 2.8;
const FADE_OUT_SECONDS = 0.7;
const SILENCE_SECONDS = 0.5;
const TARGET_LOUDNESS_DB = -12;

// Fundamentals stay between 390 and 800 Hz: a phone speaker reproduces little
// below that range, and higher notes sound sharp.
export const SOUND_DEFINITIONS: Record<
  Exclude<TimerSound, 'vibrate'>,
  SoundDefinition
> = {
  // A rising C major triad in near-pure tones.
  chime: {
    attackSeconds: 0.04,
    overtones: [
      { ratio: 1, amplitude: 1, decaySeconds: 0.65 },
      { ratio: 2, amplitude: 0.2, decaySeconds: 0.4 },
      { ratio: 3, amplitude: 0.05, decaySeconds: 0.25 },
    ],
    notes: [
      { midiNumber: 72, startSeconds: 0, amplitude: 0.9 },
      { midiNumber: 76, startSeconds: 0.42, amplitude: 0.9 },
      { midiNumber: 79, startSeconds: 0.84, amplitude: 1 },
    ],
  },
  // A short tune in F major. Marimba bars are tuned to a 1:4 overtone ratio.
  marimba: {
    attackSeconds: 0.018,
    overtones: [
      { ratio: 1, amplitude: 1, decaySeconds: 0.24 },
      { ratio: 2, amplitude: 0.08, decaySeconds: 0.12 },
      { ratio: 4, amplitude: 0.25, decaySeconds: 0.06 },
    ],
    notes: [
      { midiNumber: 69, startSeconds: 0, amplitude: 0.8 },
      { midiNumber: 72, startSeconds: 0.24, amplitude: 0.85 },
      { midiNumber: 74, startSeconds: 0.48, amplitude: 0.95 },
      { midiNumber: 72, startSeconds: 0.96, amplitude: 0.85 },
      { midiNumber: 74, startSeconds: 1.2, amplitude: 0.85 },
      { midiNumber: 77, startSeconds: 1.44, amplitude: 1 },
    ],
  },
  // A pentatonic glissando in G. A plucked string has every harmonic.
  harp: {
    attackSeconds: 0.02,
    overtones: [
      { ratio: 1, amplitude: 1, decaySeconds: 0.6 },
      { ratio: 2, amplitude: 0.45, decaySeconds: 0.35 },
      { ratio: 3, amplitude: 0.2, decaySeconds: 0.2 },
      { ratio: 4, amplitude: 0.08, decaySeconds: 0.12 },
    ],
    notes: [
      { midiNumber: 67, startSeconds: 0, amplitude: 0.7 },
      { midiNumber: 69, startSeconds: 0.14, amplitude: 0.6 },
      { midiNumber: 71, startSeconds: 0.28, amplitude: 0.7 },
      { midiNumber: 74, startSeconds: 0.42, amplitude: 0.75 },
      { midiNumber: 76, startSeconds: 0.57, amplitude: 0.7 },
      { midiNumber: 79, startSeconds: 0.76, amplitude: 1 },
    ],
  },
  // Two strikes of a bowl bell. The detuned pairs of overtones beat slowly.
  bell: {
    attackSeconds: 0.035,
    overtones: [
      { ratio: 1, amplitude: 1, decaySeconds: 0.9 },
      { ratio: 1.006, amplitude: 0.25, decaySeconds: 0.9 },
      { ratio: 2, amplitude: 0.25, decaySeconds: 0.6 },
      { ratio: 2.71, amplitude: 0.25, decaySeconds: 0.5 },
      { ratio: 2.72, amplitude: 0.08, decaySeconds: 0.5 },
    ],
    notes: [
      { midiNumber: 74, startSeconds: 0, amplitude: 1 },
      { midiNumber: 70, startSeconds: 0.95, amplitude: 0.95 },
    ],
  },
};

function getNoteSample(
  { attackSeconds, overtones }: SoundDefinition,
  note: Note,
  seconds: number,
): number {
  const elapsedSeconds = seconds - note.startSeconds;
  if (elapsedSeconds < 0) {
    return 0;
  }
  const frequency = 440 * 2 ** ((note.midiNumber - 69) / 12);
  const phase = 2 * Math.PI * frequency * elapsedSeconds;
  const sample = overtones.reduce(
    (sum, { ratio, amplitude, decaySeconds }) =>
      sum +
      amplitude *
        Math.exp(-elapsedSeconds / decaySeconds) *
        Math.sin(ratio * phase),
    0,
  );
  return sample * note.amplitude * getFadeGain(elapsedSeconds / attackSeconds);
}

export function synthesizeSound(definition: SoundDefinition): AudioSignal {
  const length = Math.round(DURATION_SECONDS * SAMPLE_RATE);
  const samples = Float64Array.from({ length }, (_, index) =>
    definition.notes.reduce(
      (sum, note) => sum + getNoteSample(definition, note, index / SAMPLE_RATE),
      0,
    ),
  );
  const signal = applyFadeOut(
    { sampleRate: SAMPLE_RATE, samples },
    FADE_OUT_SECONDS,
  );
  return normalizeLoudness(signal, TARGET_LOUDNESS_DB);
}

export function createSilence(): AudioSignal {
  return {
    sampleRate: SAMPLE_RATE,
    samples: new Float64Array(SILENCE_SECONDS * SAMPLE_RATE),
  };
}
