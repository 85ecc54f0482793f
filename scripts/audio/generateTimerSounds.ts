import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWav, type AudioSignal } from './samples';
import {
  createSilence,
  SOUND_DEFINITIONS,
  synthesizeSound,
} from './timerSoundSynthesis';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/sounds/raw');

function writeSound(name: string, signal: AudioSignal): void {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `timer_${name}.wav`),
    encodeWav(signal),
  );
}

for (const [name, definition] of Object.entries(SOUND_DEFINITIONS)) {
  writeSound(name, synthesizeSound(definition));
}
// iOS vibrates only for a notification that has a sound.
writeSound('silence', createSilence());
