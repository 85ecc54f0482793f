import { screen } from '@testing-library/react-native';
import { ProfileCard } from '../../src/components/ProfileCard';
import { FOX } from '../support/boardTemplates';
import { listMediaFiles } from '../support/editor';
import { seedPasscode, unlockWithPasscode } from '../support/lock';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  doublePressButton,
  pressButton,
  pressButtons,
  typeText,
} from '../support/userActions';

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

describe('saving a new child', () => {
  async function enterNewChild() {
    const app = await renderApp();
    await pressButtons('Settings', 'Children', 'Add a child');
    await typeText('Name', 'Fox');
    return app;
  }

  function listAddedNames({ phone }) {
    return phone.database
      .query("SELECT name FROM child_profiles WHERE name != ''")
      .map(({ name }) => name);
  }

  test('with a double tap adds one child', async () => {
    const app = await enterNewChild();

    await doublePressButton('Save');

    expect(listAddedNames(app)).toEqual(['Fox']);
  });

  test('can be retried after a failure', async () => {
    const app = await enterNewChild();
    app.phone.database.failNextCommit();

    await pressButtons('Save', 'Save');

    expect(listAddedNames(app)).toEqual(['Fox']);
  });
});

test('after taps on two children in one transition, the editor shows the second', async () => {
  await renderApp({
    seed: services => services.profiles.saveProfile(null, FOX),
  });
  await pressButtons('Settings', 'Children');
  const [firstCard, secondCard] = screen.UNSAFE_getAllByType(ProfileCard);

  await settle(firstCard.props.onPress);
  await settle(secondCard.props.onPress);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fox');
});

test('deleting a child first counts their library items', async () => {
  await renderApp({
    seed: services => services.profiles.saveProfile(null, FOX),
  });
  await pressButtons('Library', 'New item');
  await typeText('Label', 'Grandma');
  await pressButtons('Save', 'Settings', 'Children');

  await pressButtons(/^My child/, 'Delete this child');

  expect(
    screen.getByText(/ and 1 library item will be deleted/),
  ).toBeOnTheScreen();
});
