import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runInTemporaryDirectory } from './commands';
import { respellText } from './respellings';
import {
  applyFadeOut,
  decodeWav,
  encodeWav,
  normalizeLoudness,
  trimSilence,
} from './samples';
import {
  getClipPath,
  listVoiceClips,
  selectClipsToGenerate,
  type VoiceClip,
} from './voiceClips';

const PRONUNCIATIONS_PATH = path.join(__dirname, 'pronunciations.scm');
const SPEECH_RATE = 0.92;
/** Raises the voice from about 175 Hz to about 250 Hz. */
const PITCH_SHIFT_SEMITONES = 6.3;
const TARGET_LOUDNESS_DB = -14;
/** Keeps the intermediate 16-bit file from clipping before the limiter. */
const HEADROOM_DB = 12;
const PADDING_SECONDS = 0.04;

const ENCODER_ARGS = [
  ['-af', `volume=${HEADROOM_DB}dB,alimiter=limit=-2dB:release=20:level=false`],
  ['-ar', '24000'],
  ['-c:a', 'aac'],
  ['-b:a', '48k'],
  ['-movflags', '+faststart'],
  ['-bitexact'],
].flat();

/** Writes `<key>.wav` to `directory` for each clip. */
function synthesizeSpeech(clips: VoiceClip[], directory: string): void {
  // Scheme and JSON escape quotes and backslashes alike.
  const statements = [
    '(voice_cmu_us_slt_arctic_hts)',
    `(load ${JSON.stringify(PRONUNCIATIONS_PATH)})`,
    `(set! hts_engine_params (cons '("-r" ${SPEECH_RATE}) hts_engine_params))`,
    ...clips.map(
      ({ key, text }) =>
        `(utt.save.wave (SynthText ${JSON.stringify(respellText(text))}) "${key}.wav" 'riff)`,
    ),
  ];
  writeFileSync(path.join(directory, 'speech.scm'), statements.join('\n'));
  runCommand('festival', ['--batch', 'speech.scm'], directory);
}

/** Converts `<key>.wav` in `directory` to the bundled clip. */
function writeClip(key: string, directory: string): void {
  // Without --fine and --formant, the shifted speech is much less intelligible.
  runCommand(
    'rubberband',
    [
      '--fine',
      '--formant',
      '--pitch',
      `${PITCH_SHIFT_SEMITONES}`,
      `${key}.wav`,
      'clip.wav',
    ],
    directory,
  );

  const wavPath = path.join(directory, 'clip.wav');
  const trimmedSignal = trimSilence(
    decodeWav(readFileSync(wavPath)),
    PADDING_SECONDS,
  );
  const fadedSignal = applyFadeOut(trimmedSignal, PADDING_SECONDS);
  writeFileSync(
    wavPath,
    encodeWav(normalizeLoudness(fadedSignal, TARGET_LOUDNESS_DB - HEADROOM_DB)),
  );

  runCommand(
    'ffmpeg',
    ['-y', '-i', 'clip.wav', ...ENCODER_ARGS, 'clip.m4a'],
    directory,
  );
  copyFileSync(path.join(directory, 'clip.m4a'), getClipPath(key));
}

function generateVoice(overwriteKeys: string[]): void {
  const clips = selectClipsToGenerate(listVoiceClips(), overwriteKeys, key =>
    existsSync(getClipPath(key)),
  );
  runInTemporaryDirectory(directory => {
    synthesizeSpeech(clips, directory);
    for (const { key } of clips) {
      writeClip(key, directory);
    }
  });
  console.log(`Generated ${clips.length} clips.`);
}

generateVoice(process.argv.slice(2));
