import { fireEvent, screen } from '@testing-library/react-native';
import { renderPlayer } from '../support/boards';
import { buildSchedule } from '../support/boardTemplates';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/settle';
import {
  pressButton,
  pressButtons,
  queryButton,
  typeText,
} from '../support/userActions';

const HIDDEN = { includeHiddenElements: true };

async function openItemEditor() {
  const app = await renderApp();
  await pressButtons('Library', 'New item');
  await typeText('Label', 'Swimming');
  return app;
}

async function saveItem(app) {
  await pressButton('Save');
  return app.phone.database.query(
    'SELECT imageId, audioId FROM library_items',
  )[0];
}

function listAllFiles({ phone }) {
  return [
    ...phone.fileStorage.listFiles('/data'),
    ...phone.fileStorage.listFiles('/cache'),
  ];
}

describe('photos', () => {
  test('no permission is asked before it is used', async () => {
    const app = await openItemEditor();

    expect(app.phone.permissions.requestedNames).toEqual([]);
  });

  test.each(['Camera', 'Gallery'])(
    'a photo from the %s is moved into the private directory',
    async source => {
      const app = await openItemEditor();

      await pressButton(source);
      const { imageId } = await saveItem(app);

      expect(listAllFiles(app)).toEqual([`/data/media/${imageId}`]);
    },
  );

  test('Save waits for a photo that is still being processed', async () => {
    const app = await openItemEditor();
    const pickImage = app.phone.imagePicker.pickImage.bind(
      app.phone.imagePicker,
    );
    let finishProcessing;
    jest
      .spyOn(app.phone.imagePicker, 'pickImage')
      .mockImplementation(async origin => {
        const result = await pickImage(origin);
        await new Promise(resolve => (finishProcessing = resolve));
        return result;
      });

    await pressButtons('Gallery', 'Save');
    await settle(finishProcessing);

    expect((await saveItem(app)).imageId).toMatch(/\.jpg$/);
  });

  test('a photo that arrives after its item was left does not go to the next item', async () => {
    const app = await renderApp();
    await pressButtons('Library', 'New item');
    const closeSystemScreen = app.phone.appLifecycle.holdNextSystemScreen();
    await pressButtons('Camera', 'Back', 'New item');
    await typeText('Label', 'Reading');

    await settle(closeSystemScreen);

    expect((await saveItem(app)).imageId).toBeNull();
  });

  test('cancelling the camera changes nothing', async () => {
    const app = await openItemEditor();
    app.phone.imagePicker.cancelNext();

    await pressButton('Camera');

    expect(await saveItem(app)).toEqual({ imageId: null, audioId: null });
  });

  test('a denied camera shows a message that links to the system settings', async () => {
    const app = await openItemEditor();
    app.phone.permissions.deny('camera');

    await pressButtons('Camera', 'Open settings');

    expect(
      screen.getByText(/isn't allowed to use the camera/),
    ).toBeOnTheScreen();
    expect(app.phone.permissions.openedSettingsCount).toBe(1);
  });

  test('a stock picture can still be picked after a denial', async () => {
    const app = await openItemEditor();
    app.phone.permissions.deny('photoLibrary');

    await pressButtons('Gallery', 'Stock', 'Wake up');

    expect((await saveItem(app)).imageId).toBe('stock:image:wake_up');
  });

  test('full storage shows a message, keeps the item and leaves no stray file', async () => {
    const app = await openItemEditor();
    await pressButtons('Stock', 'Wake up');
    app.phone.database.isFull = true;

    await pressButton('Camera');

    expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
    expect(listAllFiles(app)).toEqual([]);
    app.phone.database.isFull = false;
    expect((await saveItem(app)).imageId).toBe('stock:image:wake_up');
  });

  test('a missing photo shows a placeholder and the label', async () => {
    const step = {
      role: 'step',
      label: 'Swimming',
      imageId: 'missing.jpg',
      audioId: null,
      durationSeconds: null,
    };
    await renderPlayer(buildSchedule({}, [step]));

    fireEvent(
      screen.getAllByTestId('picture-missing.jpg', HIDDEN).at(-1),
      'error',
    );

    expect(screen.getByTestId('picture-placeholder', HIDDEN)).toBeOnTheScreen();
    expect(screen.getByText('Swimming')).toBeOnTheScreen();
  });
});

describe('recordings', () => {
  async function recordFor(durationMs) {
    const app = await openItemEditor();
    await pressButton('My voice');
    await app.advanceTime(durationMs);
    return app;
  }

  test('a recording shows the elapsed time and the level', async () => {
    await recordFor(3100);

    expect(screen.getByText('0:03 of 0:30')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Microphone level').props['aria-valuenow'],
    ).toBeGreaterThan(0);
  });

  test('a recording stops itself at 30 s', async () => {
    const app = await recordFor(31_000);

    expect(app.phone.audioRecorder.isRecording).toBe(false);
    expect(
      app.phone.database.query('SELECT durationMs FROM media_assets'),
    ).toEqual([{ durationMs: 30_000 }]);
  });

  test('going to the background stops the recording and keeps it', async () => {
    const app = await recordFor(2000);

    await app.backgroundApp();
    expect(app.phone.audioRecorder.isRecording).toBe(false);
    await app.resumeApp();

    expect((await saveItem(app)).audioId).toMatch(/\.m4a$/);
  });

  test('a recording that stopped in the background survives the end of the process', async () => {
    const app = await recordFor(2000);

    await app.backgroundApp();
    await app.restartApp();

    expect((await saveItem(app)).audioId).toMatch(/\.m4a$/);
  });

  test('a redone recording replaces the first', async () => {
    const app = await recordFor(2000);
    await pressButtons('Stop', 'Record again');
    await app.advanceTime(5000);

    await pressButton('Stop');
    await saveItem(app);

    expect(
      app.phone.database.query('SELECT durationMs FROM media_assets'),
    ).toEqual([{ durationMs: 5000 }]);
  });

  test('a cancelled recording leaves no file', async () => {
    const app = await recordFor(2000);

    await pressButton('Cancel');

    expect(listAllFiles(app)).toEqual([]);
  });

  test('a denied microphone shows a message and records nothing', async () => {
    const app = await openItemEditor();
    app.phone.permissions.deny('microphone');

    await pressButton('My voice');

    expect(
      screen.getByText(/isn't allowed to use the microphone/),
    ).toBeOnTheScreen();
    expect(queryButton('Stop')).toBeNull();
  });
});
