import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createSampleBoards, createSampleChild } from '../../dev/sampleData';
import {
  createBoardWithMedia,
  describeData,
  listBoardNames,
} from '../support/archive';
import { renderWithBoards } from '../support/boards';
import { buildSchedule } from '../support/boardTemplates';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function importOnFreshInstall(file) {
  const app = await renderApp();
  app.phone.fileExchange.setNextPickedFile(file);
  await pressButton('Import a board');
  await pressButton('Import');
  return app;
}

test('acceptance 11: a shared board has the same items, images and audio on a second device', async () => {
  const sender = await renderApp({
    seed: (services, context) => createBoardWithMedia({ services, ...context }),
  });
  await pressButton('Options for Morning');
  await pressButton('Share');
  await pressButton('Share');
  await sender.killApp();

  const recipient = await importOnFreshInstall(
    sender.phone.fileExchange.sharedFiles[0],
  );
  await pressButton('Morning');

  expect(screen.getByText('Wake up')).toBeOnTheScreen();
  expect(describeData(recipient.phone).items).toEqual(
    describeData(sender.phone).items,
  );
});

test('acceptance 12: a renamed text file shows an error and adds no board', async () => {
  const { phone } = await renderWithBoards(buildSchedule());
  phone.fileExchange.setNextPickedFile({
    name: 'notes.cwboard',
    bytes: strToU8('Buy milk'),
  });

  await pressButton('Settings');
  await pressButton('Import');

  expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
  expect(screen.getByText(/not a board file/)).toBeOnTheScreen();
  expect(listBoardNames(phone)).toEqual(['Morning']);
});

test('a family moves to a new device with both children, and sees their boards at once', async () => {
  const oldDevice = await renderApp({
    async seed(services, { profileId }) {
      await createSampleBoards(services, profileId, Date.now());
      await createSampleChild(services);
    },
  });
  await pressButton('Settings');
  await pressButton('Backup all');
  await pressButton('Save to Files');
  await oldDevice.killApp();

  const newDevice = await importOnFreshInstall(
    oldDevice.phone.fileExchange.savedFiles[0],
  );

  expect(
    screen.getByRole('button', { name: 'Options for Morning routine' }),
  ).toBeOnTheScreen();
  expect(describeData(newDevice.phone)).toEqual(describeData(oldDevice.phone));
});
