import { screen, within } from '@testing-library/react-native';
import type { BoardTemplate } from '../../src/domain/boardTemplate';
import { buildSchedule } from './boardTemplates';
import { renderApp, type TestApp } from './renderApp';
import { pressButton } from './userActions';

export const TAP_GUARD_MS = 500;
/** The labels of `buildSchedule`'s default steps. */
export const ALL_STEPS = ['Wake up', 'Breakfast', 'Brush teeth'];

export function renderWithBoards(...templates: BoardTemplate[]) {
  return renderApp({
    async seed(services, { profileId }) {
      for (const template of templates) {
        await services.boards.createBoard(profileId, template);
      }
    },
  });
}

/** Opens a board from Home and waits until its player accepts taps. */
export async function openPlayer(
  app: TestApp,
  name: string | RegExp,
): Promise<void> {
  await pressButton(name);
  await app.advanceTime(TAP_GUARD_MS);
}

export async function renderPlayer(template = buildSchedule()) {
  const app = await renderWithBoards(template);
  await openPlayer(app, template.options.name);
  return app;
}

export async function finishSteps(
  app: { advanceTime(ms: number): Promise<void> },
  ...labels: string[]
): Promise<void> {
  for (const label of labels) {
    await pressButton(`Finish ${label}`);
    await app.advanceTime(TAP_GUARD_MS);
  }
}

/** The accessibility labels of the step cards in one of the player's two areas. */
export function getStepLabels(area: 'to-do' | 'all-done'): string[] {
  return within(screen.getByTestId(area))
    .queryAllByRole('button')
    .map(button => button.props.accessibilityLabel)
    .filter(label => !/^(Finish |Reset$)/.test(label));
}

export function queryAnimation() {
  return screen.queryByTestId('completion-animation', {
    includeHiddenElements: true,
  });
}

export async function resetSchedule() {
  await pressButton('Reset');
  await pressButton('Start again');
}
