import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runInTemporaryDirectory } from './commands';
import { getClipPath, listVoiceClips, type VoiceClip } from './voiceClips';

const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const DICTIONARY_PATH = path.join(MODEL_DIRECTORY, 'cmudict-en-us.dict');

// The model expects 16 kHz audio with silence before and after the speech.
const DECODER_ARGS = [
  ['-af', 'adelay=200,apad=pad_dur=0.2'],
  ['-ar', '16000'],
  ['-f', 's16le'],
].flat();

const RECOGNIZER_ARGS = [
  ['-hmm', path.join(MODEL_DIRECTORY, 'en-us')],
  ['-dict', DICTIONARY_PATH],
  ['-jsgf', 'phrases.jsgf'],
  ['-ctl', 'keys.txt'],
  ['-adcin', 'yes'],
  ['-cepdir', '.'],
  ['-cepext', '.raw'],
  ['-hyp', 'transcripts.txt'],
  ['-logfn', 'recognizer.log'],
].flat();

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z\d']+/g, ' ')
    .trim();
}

/** Returns the clips, with normalized text, whose words are all in the recognizer's dictionary. */
function selectRecognizableClips(clips: VoiceClip[]): VoiceClip[] {
  const words = new Set(readFileSync(DICTIONARY_PATH, 'utf8').match(/^\S+/gm));
  return clips
    .map(({ key, text }) => ({ key, text: normalizeText(text) }))
    .filter(({ text }) => text.split(' ').every(word => words.has(word)));
}

/** Returns one transcript per clip, each chosen from the texts of all `clips`. */
function transcribeClips(clips: VoiceClip[], directory: string): string[] {
  for (const { key } of clips) {
    runCommand(
      'ffmpeg',
      ['-i', getClipPath(key), ...DECODER_ARGS, `${key}.raw`],
      directory,
    );
  }
  const phrases = [...new Set(clips.map(({ text }) => text))];
  writeFileSync(
    path.join(directory, 'phrases.jsgf'),
    `#JSGF V1.0; grammar phrases; public <phrase> = ${phrases.join(' | ')};`,
  );
  writeFileSync(
    path.join(directory, 'keys.txt'),
    clips.map(({ key }) => `${key}\n`).join(''),
  );
  runCommand('pocketsphinx_batch', RECOGNIZER_ARGS, directory);

  // Each line has the form `<transcript> (<key> <score>)`.
  return readFileSync(path.join(directory, 'transcripts.txt'), 'utf8')
    .split('\n')
    .map(line => line.replace(/ ?\(.*/, ''));
}

function measureVoice(directory: string): void {
  const allClips = listVoiceClips();
  const clips = selectRecognizableClips(allClips);
  const transcripts = transcribeClips(clips, directory);
  const mismatches = clips
    .map((clip, index) => ({ ...clip, transcript: transcripts[index] }))
    .filter(({ text, transcript }) => text !== transcript);

  console.table(mismatches);
  console.log(
    `Recognized ${clips.length - mismatches.length} of ${clips.length} clips.`,
  );
  console.log(
    `Skipped ${allClips.length - clips.length} clips with words outside the dictionary.`,
  );
}

runInTemporaryDirectory(measureVoice);
