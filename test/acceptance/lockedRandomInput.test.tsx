import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import type {
  ReactTestRendererJSON,
  ReactTestRendererNode,
} from 'react-test-renderer';
import { createSampleBoards } from '../../dev/sampleData';
import type { SqlRow } from '../../src/adapters/sqlDriver';
import { getStarterTemplate } from '../../src/assets/readyMadeBoards';
import {
  buildSchedule,
  buildStockItems,
  STEP_KEYS,
} from '../support/boardTemplates';
import { PASSCODE, seedPasscode } from '../support/lock';
import { renderApp, type TestApp } from '../support/renderApp';
import { settle } from '../support/settle';

type Tables = Record<string, SqlRow[]>;

jest.setTimeout(600_000);

const INPUT_COUNT = 2000;
/** Longer than the players' tap guards. */
const INPUT_INTERVAL_MS = 600;

const CHILD_SCREENS = [
  'HomeScreen',
  'PlayerScreen',
  'SchedulePlayerScreen',
  'WaitingPlayerScreen',
  'FeelingsPlayerScreen',
  'FeelingsScaleScreen',
];
const SCREEN_DIRECTORY = join(__dirname, '../../src/screens');

const GUARDED_CONTROLS = ['Unlock', 'Pause', 'Cancel', '+1 min', 'Reset'];

/** The columns that a child may change. Timers and entries have their own checks. */
const CHILD_COLUMNS = [
  'done',
  'doneAt',
  'rewardItemId',
  'failedAttemptCount',
  'blockedAt',
  'resetRequestedAt',
];

const inputs = fc.sample(
  fc.noBias(
    fc.record({
      kind: fc.oneof(
        { arbitrary: fc.constant('press'), weight: 16 },
        { arbitrary: fc.constant('longPress'), weight: 2 },
        { arbitrary: fc.constant('back'), weight: 2 },
      ),
      controlIndex: fc.nat(9999),
    }),
  ),
  INPUT_COUNT,
);

function renderLockedBoards(): Promise<TestApp> {
  return renderApp({
    async seed(services, { profileId }) {
      await createSampleBoards(services, profileId, Date.now());
      const timedSteps = buildStockItems('step', STEP_KEYS).map(step => ({
        ...step,
        durationSeconds: 120,
      }));
      const rewards = buildStockItems('choice', ['swing', 'blocks']);
      await services.boards.createBoard(
        profileId,
        buildSchedule({}, [...timedSteps, ...rewards]),
      );
      const { options } = getStarterTemplate('waiting', false);
      const boardId = await services.boards.createBoard(profileId, {
        options: { ...options, name: 'Car ride' },
        items: [],
      });
      await services.timers.startTimer({
        boardId,
        stepItemId: null,
        durationSeconds: 3600,
      });
      await seedPasscode(services);
    },
  });
}

/** Returns a function that lists the screens that have rendered, however briefly. */
function spyOnScreens(): () => string[] {
  const spies = readdirSync(SCREEN_DIRECTORY).map(fileName => {
    const { name } = parse(fileName);
    return {
      name,
      spy: jest.spyOn(require(join(SCREEN_DIRECTORY, name)), name),
    };
  });
  return () =>
    spies
      .filter(({ spy }) => spy.mock.calls.length > 0)
      .map(({ name }) => name);
}

/** The controls that a finger can reach. It reads the JSON tree, because 2,000 role queries take minutes. */
function listControls(): ReactTestRendererJSON[] {
  const screenControls: ReactTestRendererJSON[] = [];
  const modalControls: ReactTestRendererJSON[] = [];

  function visitNode(
    node: ReactTestRendererNode,
    controls: ReactTestRendererJSON[],
  ) {
    if (
      typeof node === 'string' ||
      node.props['aria-hidden'] ||
      node.props.style?.display === 'none'
    ) {
      return;
    }
    // Without the passcode's digits, no valid code can be entered.
    if (
      node.props.onClick &&
      ![...PASSCODE].includes(node.props.accessibilityLabel)
    ) {
      controls.push(node);
    }
    node.children?.forEach(child =>
      visitNode(child, node.type === 'Modal' ? modalControls : controls),
    );
  }

  visitNode(screen.toJSON()!, screenControls);
  return modalControls.length > 0 ? modalControls : screenControls;
}

function getAdultData({
  wait_timers,
  feeling_entries,
  ...tables
}: Tables): string {
  return JSON.stringify(tables, (key, value) =>
    CHILD_COLUMNS.includes(key) ? undefined : value,
  );
}

/** A running timer keeps its end, unless the child has finished the step that it times. */
function expectTimersToKeepRunning(
  previous: Tables,
  current: Tables,
  now: number,
) {
  for (const { boardId, state, endsAt, stepItemId } of previous.wait_timers!) {
    const isStepDone = current.board_items!.some(
      ({ id, done }) => id === stepItemId && done,
    );
    if (state === 'running' && Number(endsAt) > now && !isStepDone) {
      expect(current.wait_timers).toContainEqual(
        expect.objectContaining({ boardId, state, endsAt }),
      );
    }
  }
}

function expectEntriesToRemain(previous: Tables, current: Tables) {
  const entries = previous.feeling_entries!;
  expect(current.feeling_entries!.slice(0, entries.length)).toEqual(entries);
}

test('2,000 random taps, long-presses and Back presses on the locked app change only what a child may change', async () => {
  const listRenderedScreens = spyOnScreens();
  const app = await renderLockedBoards();
  const { database, clock, passcodeStorage } = app.phone;
  const initialTables = database.dumpTables();
  const initialHash = passcodeStorage.hash;
  const pressedLabels = new Set<string>();
  let tables = initialTables;

  for (const { kind, controlIndex } of inputs) {
    const { writeCount } = database;
    const controls = listControls();
    const { onClick, accessibilityLabel } =
      controls[controlIndex % controls.length]!.props;
    clock.advance(INPUT_INTERVAL_MS);

    if (kind === 'back') {
      await app.pressBack();
    } else if (kind === 'longPress') {
      await settle(() =>
        fireEvent(screen.UNSAFE_getByProps({ onClick }), 'longPress'),
      );
    } else {
      pressedLabels.add(accessibilityLabel);
      await settle(() => onClick({}));
    }

    if (database.writeCount !== writeCount) {
      const previousTables = tables;
      tables = database.dumpTables();
      expect(getAdultData(tables)).toBe(getAdultData(initialTables));
      expectTimersToKeepRunning(previousTables, tables, clock.getTime());
      expectEntriesToRemain(previousTables, tables);
    }
  }

  expect(passcodeStorage.hash).toBe(initialHash);
  expect(listRenderedScreens().sort()).toEqual([...CHILD_SCREENS].sort());
  expect([...pressedLabels]).toEqual(expect.arrayContaining(GUARDED_CONTROLS));
  expect(tables.feeling_entries!.length).toBeGreaterThan(
    initialTables.feeling_entries!.length,
  );
});
