import { screen } from '@testing-library/react-native';
import { createSampleBoards } from '../../dev/sampleData';
import type { Services } from '../../src/services';
import { renderApp, type TestApp } from './renderApp';
import { pressButton } from './userActions';

export const PASSCODE = '2468';
export const WRONG_PASSCODE = '1357';

const DIGIT_WORDS = 'zero one two three four five six seven eight nine'.split(
  ' ',
);

/** Turns the passcode on. As the `seed` of `renderApp`, it makes the app start locked. */
export function seedPasscode(services: Services): Promise<void> {
  return services.passcode.setPasscode(PASSCODE);
}

export function seedChildMode(services: Services): Promise<void> {
  return services.settings.updateSettings({ childMode: true });
}

export async function enterPasscode(code = PASSCODE): Promise<void> {
  for (const digit of code) {
    await pressButton(digit);
  }
}

export async function unlockWithPasscode(code = PASSCODE): Promise<void> {
  await pressButton('Unlock');
  await enterPasscode(code);
}

/** The code that the keypad spells out in words. */
export function readSpelledDigits(): string {
  const words: string = screen.getByText(/^([a-z]+, ){3}[a-z]+$/).props
    .children;
  return words
    .split(', ')
    .map(word => DIGIT_WORDS.indexOf(word))
    .join('');
}

export function enterSpelledDigits(): Promise<void> {
  return enterPasscode(readSpelledDigits());
}

export function queryKeypad(): unknown {
  return screen.queryByText('For grown-ups');
}

/** Launches the app locked by the passcode, with the four sample boards. */
export function renderLockedApp(): Promise<TestApp> {
  return renderApp({
    async seed(services, { profileId }) {
      await createSampleBoards(services, profileId, Date.now());
      await seedPasscode(services);
    },
  });
}

export async function renderUnlockedApp(): Promise<TestApp> {
  const app = await renderLockedApp();
  await unlockWithPasscode();
  return app;
}

/** Reads the lock indicator of Home, Settings or a player. */
export function getLockState(): 'locked' | 'unlocked' {
  const { props } = screen.getByLabelText(/^(Lock|Unlock)$/);
  return props.accessibilityLabel === 'Unlock' ? 'locked' : 'unlocked';
}
