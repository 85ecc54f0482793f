import { screen } from '@testing-library/react-native';
import { getStepLabels } from '../support/boards';
import { buildSchedule, buildStockItems, FOX } from '../support/boardTemplates';
import { renderApp } from '../support/renderApp';
import { storePhoto } from '../support/storePhoto';
import {
  pressButton,
  pressButtons,
  queryButton,
  typeText,
} from '../support/userActions';

function seedOwnItem(services, phone, profileId, label) {
  return storePhoto({ services, phone }, ({ libraryItems }, imageId) =>
    libraryItems.insert([
      {
        id: label,
        profileId,
        category: 'places',
        label,
        imageId,
        audioId: null,
      },
    ]),
  );
}

/** An empty schedule named "Morning", and an own item with a photo. */
function renderWithOwnItem() {
  return renderApp({
    async seed(services, { phone, profileId }) {
      await services.boards.createBoard(profileId, buildSchedule({}, []));
      await seedOwnItem(services, phone, profileId, 'Café visit');
    },
  });
}

function getPictureCount() {
  return screen.queryAllByTestId(/^picture-/, { includeHiddenElements: true })
    .length;
}

test('the Library mounts only the pictures near the screen', async () => {
  await renderApp();

  await pressButton('Library');

  expect(getPictureCount()).toBeGreaterThan(0);
  expect(getPictureCount()).toBeLessThan(40);
});

test('search finds a stock item by a synonym', async () => {
  await renderApp();
  await pressButton('Library');

  await typeText('Search pictures', 'PYJAMAS');

  expect(queryButton('Pajamas')).toBeOnTheScreen();
});

test('search finds an own item without its accent', async () => {
  await renderWithOwnItem();
  await pressButton('Library');

  await typeText('Search pictures', 'cafe vi');

  expect(queryButton('Café visit')).toBeOnTheScreen();
});

test('a category tab shows only that category', async () => {
  await renderApp();

  await pressButtons('Library', 'Feelings and body');

  expect(queryButton('Happy')).toBeOnTheScreen();
  expect(queryButton('Wake up')).toBeNull();
});

test('a search with no results offers to create that item', async () => {
  await renderApp();
  await pressButton('Library');
  await typeText('Search pictures', 'Zither lesson');

  await pressButtons('Create “Zither lesson”', 'Save');

  expect(queryButton('Zither lesson')).toBeOnTheScreen();
});

test('an own item can be edited', async () => {
  await renderWithOwnItem();
  await pressButtons('Library', 'Café visit', 'Edit');
  await typeText('Label', 'Bakery visit');

  await pressButton('Save');

  expect(queryButton('Bakery visit')).toBeOnTheScreen();
  expect(queryButton('Café visit')).toBeNull();
});

test('deleting an own item removes its photo', async () => {
  const app = await renderWithOwnItem();

  await pressButtons('Library', 'Café visit', 'Delete', 'Delete');

  expect(queryButton('Café visit')).toBeNull();
  expect(app.phone.fileStorage.listFiles('/data/media')).toEqual([]);
});

test('a board keeps its copy and photo when the library item is deleted', async () => {
  const app = await renderWithOwnItem();
  await pressButtons(
    'Options for Morning',
    'Edit',
    'Library',
    'Café visit',
    'Wake up',
    'Add 2',
    'Save',
  );

  await pressButtons(
    'Library',
    'Café visit',
    'Delete',
    'Delete',
    'Boards',
    'Morning',
  );

  expect(getStepLabels('to-do')).toEqual(['Café visit', 'Wake up']);
  expect(app.phone.fileStorage.listFiles('/data/media')).toHaveLength(1);
});

test('the selection stops at the room left on the board', async () => {
  await renderApp({
    seed: (services, { profileId }) =>
      services.boards.createBoard(
        profileId,
        buildSchedule({}, buildStockItems('step', Array(29).fill('bath'))),
      ),
  });
  await pressButtons('Options for Morning', 'Edit', 'Library');

  await pressButtons('Wake up', 'Breakfast');

  expect(
    screen.getByText('There is room for 1 more on this board.'),
  ).toBeOnTheScreen();
  expect(queryButton('Add 1')).toBeOnTheScreen();
});

test("one child never sees another's own items, only those for all children", async () => {
  await renderApp({
    async seed(services, { phone }) {
      await seedOwnItem(
        services,
        phone,
        await services.profiles.saveProfile(null, FOX),
        "Fox's house",
      );
      await seedOwnItem(services, phone, null, 'Our school');
    },
  });

  await pressButton('Library');

  expect(queryButton('Our school')).toBeOnTheScreen();
  expect(queryButton("Fox's house")).toBeNull();
});

test('at 200% text an item opens from its row', async () => {
  await renderApp({ windowSize: { width: 360, height: 740, fontScale: 2 } });
  await pressButton('Library');

  await pressButton('Wake up');

  expect(queryButton('Play sound')).toBeOnTheScreen();
});
