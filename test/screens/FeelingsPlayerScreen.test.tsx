import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { renderPlayer } from '../support/boards';
import { listSavedEntries, pressSlowly } from '../support/feelings';
import { buildFeelingsBoard } from '../support/historyData';
import { renderApp } from '../support/renderApp';
import { findButton, pressButton, queryButton } from '../support/userActions';

const ANGRY_AND_BIG = ['Angry', 'Next', 'Big, 4 of 5', 'Next'];

function renderFeelings(changeItems = items => items, options = {}) {
  const template = buildFeelingsBoard('feelings');
  return renderPlayer({
    options: { ...template.options, ...options },
    items: changeItems(template.items),
  });
}

function getBreathingScale() {
  return getAnimatedStyle(screen.getByTestId('breathing-circle')).transform[0]
    .scale;
}

describe('the steps', () => {
  test('each question and card is spoken', async () => {
    const app = await renderFeelings();

    await pressSlowly(app, ...ANGRY_AND_BIG, 'Cuddle');

    expect(app.phone.audioPlayer.playedNames).toEqual(
      [
        'prompt_how_do_you_feel',
        'angry',
        'prompt_how_big',
        'size_big',
        'prompt_what_helps',
        'cuddle',
        'prompt_is_this_right',
      ].map(key => `${key}.m4a`),
    );
  });

  test('Next waits for a feeling', async () => {
    await renderFeelings();

    expect(await findButton('Next')).toBeDisabled();
  });

  test('the slots show the choices', async () => {
    const app = await renderFeelings();

    await pressSlowly(app, ...ANGRY_AND_BIG);

    expect(screen.getByLabelText('I feel Angry')).toBeOnTheScreen();
    expect(screen.getByLabelText('It is Big, 4 of 5')).toBeOnTheScreen();
  });

  test('the chosen face grows with the size', async () => {
    const app = await renderFeelings();

    await pressSlowly(app, 'Angry', 'Next');

    const [_slot, ...faces] = screen
      .getAllByTestId('picture-stock:image:angry', {
        includeHiddenElements: true,
      })
      .slice(-6);
    const widths = faces.map(face => face.props.style.width);
    expect(new Set(widths).size).toBe(5);
    expect(widths).toEqual([...widths].sort((first, second) => first - second));
  });

  test.each([
    ['the header’s', () => pressButton('Back')],
    ['Android’s', app => app.pressBack()],
  ])(
    '%s Back goes one step back and keeps the choices',
    async (_name, goBack) => {
      const app = await renderFeelings();
      await pressSlowly(app, ...ANGRY_AND_BIG);

      await goBack(app);
      expect(await findButton('Big, 4 of 5')).toBeChecked();
      await goBack(app);
      expect(await findButton('Angry')).toBeChecked();
      await goBack(app);
      expect(await findButton('My feelings')).toBeOnTheScreen();
    },
  );

  test('a board without helpers confirms on the size step', async () => {
    const app = await renderFeelings(items =>
      items.filter(item => item.role !== 'helper'),
    );

    await pressSlowly(app, 'Angry', 'Next', 'Big, 4 of 5', 'Confirm');

    expect(listSavedEntries(app)).toMatchObject([
      { size: 4, helperLabel: null },
    ]);
  });

  test.each([0, 5])(
    'a 3-level board with %i size items uses the default sizes',
    async sizeItemCount => {
      const app = await renderFeelings(
        items =>
          items.filter(item => item.role !== 'size' || sizeItemCount > 0),
        { sizeLevels: 3 },
      );

      await pressSlowly(app, 'Angry', 'Next');

      expect(
        screen.getAllByRole('radio').map(bar => bar.props.accessibilityLabel),
      ).toEqual(['Small, 1 of 3', 'Medium, 2 of 3', 'Big, 3 of 3']);
    },
  );
});

describe('Confirm', () => {
  test.each([[[]], [['None of these']]])(
    'saves no helper after the taps %j',
    async helperTaps => {
      const app = await renderFeelings();

      await pressSlowly(app, ...ANGRY_AND_BIG, ...helperTaps, 'Confirm');

      expect(listSavedEntries(app)).toMatchObject([
        {
          feelingLabel: 'Angry',
          helperItemId: null,
          helperLabel: null,
          helperImageId: null,
        },
      ]);
    },
  );

  test('a double tap on Next does not confirm', async () => {
    const app = await renderFeelings();
    await pressSlowly(app, 'Angry', 'Next', 'Big, 4 of 5');

    await pressButton('Next');
    await pressButton('Confirm');

    expect(listSavedEntries(app)).toEqual([]);
  });

  test('repeated taps save one entry and leave the summary open', async () => {
    const app = await renderFeelings();
    await pressSlowly(app, ...ANGRY_AND_BIG);

    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      await pressButton(/^(Confirm|Done)$/);
      await app.advanceTime(200);
    }

    expect(listSavedEntries(app)).toHaveLength(1);
    expect(screen.getByText('Thank you for telling me')).toBeOnTheScreen();
  });

  test('a failed save shows a message and keeps the choices for another try', async () => {
    const app = await renderFeelings();
    await pressSlowly(app, ...ANGRY_AND_BIG, 'Cuddle');
    app.phone.database.failNextWrite();

    await pressSlowly(app, 'Confirm');
    expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
    await pressSlowly(app, 'Confirm');

    expect(listSavedEntries(app)).toMatchObject([
      { feelingLabel: 'Angry', size: 4, helperLabel: 'Cuddle' },
    ]);
  });
});

describe('the summary', () => {
  test('is spoken as sentences', async () => {
    const app = await renderFeelings();
    await pressSlowly(app, ...ANGRY_AND_BIG, 'Cuddle', 'Confirm');

    await app.advanceTime(4000);

    expect(app.phone.audioPlayer.playedNames.slice(-7)).toEqual(
      [
        'prompt_thank_you',
        'prompt_i_feel',
        'angry',
        'prompt_it_is',
        'size_big',
        'prompt_i_can',
        'cuddle',
      ].map(key => `${key}.m4a`),
    );
  });

  test('"Deep breaths" breathes in and out, even when renamed', async () => {
    const app = await renderFeelings(items =>
      items.map(item =>
        item.label === 'Deep breaths' ? { ...item, label: 'Dragon' } : item,
      ),
    );
    await pressSlowly(
      app,
      ...ANGRY_AND_BIG,
      'Dragon',
      'Confirm',
      'Breathe with me',
    );
    const initialScale = getBreathingScale();

    await app.advanceTime(3500);

    expect(getBreathingScale()).toBeGreaterThan(initialScale);
    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
    expect(app.phone.audioPlayer.playedNames.slice(-2)).toEqual([
      'prompt_breathe_in.m4a',
      'prompt_breathe_out.m4a',
    ]);
  });

  test('with reduced motion the breathing circle is still', async () => {
    const app = await renderApp({
      async seed(services, { profileId }) {
        await services.boards.createBoard(
          profileId,
          buildFeelingsBoard('feelings'),
        );
        const [profile] = await services.profiles.listProfiles();
        await services.profiles.saveProfile(profileId, {
          ...profile,
          isMotionReduced: true,
        });
      },
    });
    await pressSlowly(
      app,
      'My feelings',
      ...ANGRY_AND_BIG,
      'Deep breaths',
      'Confirm',
      'Breathe with me',
    );
    const initialScale = getBreathingScale();

    await app.advanceTime(6000);

    expect(getBreathingScale()).toBe(initialScale);
  });

  test('"Count to ten" counts aloud and then ends', async () => {
    const app = await renderFeelings();
    await pressSlowly(app, ...ANGRY_AND_BIG, 'Count to ten', 'Confirm');

    await pressButton('Count with me');
    await app.advanceTime(15_000);

    expect(app.phone.audioPlayer.playedNames.slice(-10)).toEqual(
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(number => `number_${number}.m4a`),
    );
    expect(queryButton('Stop')).toBeNull();
  });

  test('a helper that only has a stock helper’s label offers no activity', async () => {
    const app = await renderFeelings(items =>
      items.map(item =>
        item.label === 'Deep breaths'
          ? { ...item, imageId: null, audioId: null }
          : item,
      ),
    );

    await pressSlowly(app, ...ANGRY_AND_BIG, 'Deep breaths', 'Confirm');

    expect(screen.getByText('Thank you for telling me')).toBeOnTheScreen();
    expect(queryButton('Breathe with me')).toBeNull();
  });
});
