import { getStockAudioId } from '../../src/domain/stockIds';
import { SOUND_DURATION_MS } from '../support/testPhone';
import { openTestServices } from '../support/testServices';

const HAPPY = getStockAudioId('happy');
const SAD = getStockAudioId('sad');
const TIRED = getStockAudioId('tired');

async function finishSounds() {
  await jest.advanceTimersByTimeAsync(4 * SOUND_DURATION_MS);
}

test('clips play in order, without null and unknown ids', async () => {
  const { services, phone } = await openTestServices();

  services.audio.playClips([HAPPY, null, getStockAudioId('unknown'), SAD]);
  await finishSounds();

  expect(phone.audioPlayer.playedNames).toEqual(['happy.m4a', 'sad.m4a']);
});

test('a new playback drops the rest of the previous one', async () => {
  const { services, phone } = await openTestServices();

  services.audio.playClips([HAPPY, SAD]);
  services.audio.playClips([TIRED]);
  await finishSounds();

  expect(phone.audioPlayer.playedNames).toEqual(['happy.m4a', 'tired.m4a']);
});

test('a clip does not interrupt an alert', async () => {
  const { services, phone } = await openTestServices();

  services.audio.playAlert([services.media.getSource('audio', HAPPY)]);
  services.audio.playClips([SAD]);
  await finishSounds();

  expect(phone.audioPlayer.playedNames).toEqual(['happy.m4a']);
});
