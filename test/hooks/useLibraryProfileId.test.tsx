import { buildSchedule, FOX } from '../support/boardTemplates';
import { AUTOSAVE_MS, openBoardEditor } from '../support/editor';
import { renderApp } from '../support/renderApp';
import { pressButtons, queryButton, typeText } from '../support/userActions';

/** Opens the default child's board draft while Fox, who owns "Fox's cup", is the current child. */
async function renderDraftOfOtherChild() {
  const app = await renderApp({
    seed: (services, { profileId }) =>
      services.boards.createBoard(profileId, buildSchedule()),
  });
  await openBoardEditor();
  await typeText('Name', 'Weekend');
  await app.advanceTime(AUTOSAVE_MS);
  await app.killApp();
  const { database, profiles, settings } = await app.openServices();
  const foxId = await profiles.saveProfile(null, FOX);
  await database.write(({ libraryItems }) =>
    libraryItems.insert([
      {
        id: 'cup',
        profileId: foxId,
        category: 'food',
        label: "Fox's cup",
        imageId: null,
        audioId: null,
      },
    ]),
  );
  await settings.updateSettings({ currentProfileId: foxId });
  await app.restartApp();
  return app;
}

test("the library picker hides the items of a child who is not the board's", async () => {
  await renderDraftOfOtherChild();

  await pressButtons('Library');

  expect(queryButton('Wake up')).toBeOnTheScreen();
  expect(queryButton("Fox's cup")).toBeNull();
});

test("a step that is saved to the library belongs to the board's child", async () => {
  const { phone } = await renderDraftOfOtherChild();
  await pressButtons('New step');
  await typeText('Label', 'Swim');

  await pressButtons('Also save to my library', 'Save');

  expect(
    phone.database.query(
      "SELECT profileId FROM library_items WHERE label = 'Swim'",
    ),
  ).toEqual([{ profileId: 'default' }]);
});
