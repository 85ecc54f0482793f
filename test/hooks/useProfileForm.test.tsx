import { screen } from '@testing-library/react-native';
import { FOX } from '../support/boardTemplates';
import { listMediaFiles } from '../support/editor';
import { seedPasscode, unlockWithPasscode } from '../support/lock';
import { renderApp } from '../support/renderApp';
import { pressButton, pressButtons, typeText } from '../support/userActions';

/** Starts to add "Owl" with a photo, is locked out, goes back to Home and returns to the list of children. */
async function interruptNewChild() {
  const app = await renderApp({
    async seed(services) {
      await services.profiles.saveProfile(null, FOX);
      await seedPasscode(services);
    },
  });
  await unlockWithPasscode();
  await pressButtons('Settings', 'Children', 'Add a child', 'Gallery');
  await typeText('Name', 'Owl');
  await app.backgroundApp();
  await app.resumeApp();
  await app.pressBack();
  await unlockWithPasscode();
  await pressButtons('Settings', 'Children');
  return app;
}

test('the draft survives a lock and Back on the keypad', async () => {
  await interruptNewChild();

  await pressButton('Add a child');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Owl');
});

test("saving another child keeps the draft's photo", async () => {
  const app = await interruptNewChild();

  await pressButtons('Fox', 'Save');

  expect(listMediaFiles(app)).toHaveLength(1);
});

test.each([
  ['saving', ['Save']],
  ['discarding', ['Back', 'Discard']],
])('%s clears the draft', async (_name, buttonNames) => {
  await renderApp();
  await pressButtons('Settings', 'Children', 'Add a child');
  await typeText('Name', 'Owl');

  await pressButtons(...buttonNames, 'Add a child');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});
