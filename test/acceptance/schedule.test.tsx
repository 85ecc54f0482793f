import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildRewardSchedule, buildSchedule } from '../support/boardTemplates';
import {
  ALL_STEPS,
  finishSteps,
  getStepLabels,
  queryAnimation,
  renderPlayer,
  renderWithBoards,
  resetSchedule,
  TAP_GUARD_MS,
} from '../support/boards';
import {
  longPressButton,
  pressButton,
  queryButton,
} from '../support/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('finishing steps', () => {
  test('acceptance 3: each step moves to All Done and the completion animation plays', async () => {
    const app = await renderPlayer();

    await finishSteps(app, 'Wake up');
    expect(getStepLabels('to-do')).toEqual(['Breakfast', 'Brush teeth']);
    expect(queryAnimation()).toBeNull();
    await finishSteps(app, 'Breakfast', 'Brush teeth');

    expect(getStepLabels('all-done')).toEqual([
      'Wake up, done',
      'Breakfast, done',
      'Brush teeth, done',
    ]);
    expect(queryAnimation()).toBeOnTheScreen();
    expect(app.phone.audioPlayer.playedNames.at(-1)).toBe(
      'prompt_all_done.m4a',
    );
  });

  test('a burst of taps on a Home card finishes no step', async () => {
    const app = await renderWithBoards(buildSchedule());

    await pressButton('Morning');
    await app.advanceTime(150);
    await pressButton('Finish Wake up');
    await app.advanceTime(TAP_GUARD_MS);

    expect(getStepLabels('all-done')).toEqual([]);
  });

  test('five quick taps on the check mark finish one step', async () => {
    const app = await renderPlayer(buildSchedule({ visibleStepCount: 1 }));

    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      await pressButton(/^Finish /);
      await app.advanceTime(150);
    }

    expect(getStepLabels('all-done')).toEqual(['Wake up, done']);
  });

  test('progress survives a restart', async () => {
    const app = await renderPlayer();
    await finishSteps(app, 'Wake up');

    await app.restartApp();
    await pressButton('Morning');

    expect(getStepLabels('all-done')).toEqual(['Wake up, done']);
  });

  test('a step that cannot be stored returns to To Do with a message', async () => {
    const app = await renderPlayer();
    app.phone.setStorageFull(true);

    await finishSteps(app, 'Wake up');

    expect(getStepLabels('to-do')).toEqual(ALL_STEPS);
    expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
  });

  test('a finished step is announced to screen readers', async () => {
    const app = await renderPlayer();

    await finishSteps(app, 'Wake up');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Wake up, done',
    );
  });

  test('a long-press undoes a step', async () => {
    const app = await renderPlayer();
    await finishSteps(app, 'Wake up');

    await longPressButton('Wake up, done');

    expect(getStepLabels('to-do')).toEqual(ALL_STEPS);
  });

  test('Reset moves every step back', async () => {
    const app = await renderPlayer();
    await finishSteps(app, ...ALL_STEPS);

    await resetSchedule();

    expect(getStepLabels('to-do')).toEqual(ALL_STEPS);
  });

  test('a board with no steps shows an empty state and no completion', async () => {
    await renderPlayer(buildSchedule({}, []));

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
    expect(queryAnimation()).toBeNull();
  });
});

describe('voice', () => {
  test('tapping a step plays its audio', async () => {
    const app = await renderPlayer();

    await pressButton('Breakfast');

    expect(app.phone.audioPlayer.playedNames).toEqual(['breakfast.m4a']);
  });

  test('leaving the player stops the sound', async () => {
    const app = await renderPlayer();
    await pressButton('Breakfast');

    await pressButton('Back');

    expect(app.phone.audioPlayer.playingName).toBeNull();
  });
});

describe('how much to show', () => {
  test('First/Then shows two steps and moves on by one', async () => {
    const app = await renderPlayer(buildSchedule({ visibleStepCount: 2 }));
    expect(getStepLabels('to-do')).toEqual(['Wake up', 'Breakfast']);

    await finishSteps(app, 'Wake up');

    expect(getStepLabels('to-do')).toEqual(['Breakfast', 'Brush teeth']);
  });

  test('one step shows the current step alone', async () => {
    await renderPlayer(buildSchedule({ visibleStepCount: 1 }));

    expect(getStepLabels('to-do')).toEqual(['Wake up']);
  });

  test('on the last step, Then is the reward', async () => {
    const app = await renderPlayer(
      buildRewardSchedule(['bubbles'], { visibleStepCount: 2 }),
    );

    await finishSteps(app, 'Wake up', 'Breakfast');

    expect(getStepLabels('to-do')).toEqual(['Brush teeth', 'Bubbles']);
  });
});

describe('rewards', () => {
  async function chooseBubbles() {
    const app = await renderPlayer(
      buildRewardSchedule(['puzzle', 'bubbles', 'music']),
    );
    await pressButton('Bubbles');
    await pressButton("Let's go");
    await app.advanceTime(TAP_GUARD_MS);
    return app;
  }

  test('the child picks a reward, sees it throughout and gets it in the celebration', async () => {
    const app = await chooseBubbles();

    await finishSteps(app, 'Wake up', 'Breakfast');
    expect(queryButton('My reward: Bubbles')).toBeOnTheScreen();
    await finishSteps(app, 'Brush teeth');

    expect(screen.getByText('Your reward: Bubbles')).toBeOnTheScreen();
  });

  test('Reset offers the choice again', async () => {
    await chooseBubbles();

    await resetSchedule();

    expect(screen.getByText('Pick your reward')).toBeOnTheScreen();
  });

  test('after Reset, the question is spoken and not the first step', async () => {
    const app = await chooseBubbles();
    await finishSteps(app, 'Wake up');

    await resetSchedule();

    expect(app.phone.audioPlayer.playedNames.at(-1)).toBe(
      'prompt_pick_reward.m4a',
    );
  });
});

describe('start fresh each day', () => {
  test('the routine is fresh when the app resumes the next day', async () => {
    const app = await renderPlayer(buildSchedule({ resetPolicy: 'daily' }));
    await finishSteps(app, 'Wake up');

    await app.backgroundApp();
    await app.advanceTime(DAY_MS);
    await app.resumeApp();

    expect(getStepLabels('to-do')).toEqual(ALL_STEPS);
  });

  test('the routine is fresh at a launch after days unopened', async () => {
    const app = await renderPlayer(buildSchedule({ resetPolicy: 'daily' }));
    await finishSteps(app, 'Wake up');

    await app.killApp();
    await app.advanceTime(9 * DAY_MS);
    await app.restartApp();

    expect(screen.getByText('3 steps')).toBeOnTheScreen();
  });

  test('a board without the option keeps its progress', async () => {
    const app = await renderPlayer();
    await finishSteps(app, 'Wake up');

    await app.advanceTime(DAY_MS);
    await app.restartApp();

    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
  });
});
