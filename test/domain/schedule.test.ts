import fc from 'fast-check';
import {
  getRoutineDayStart,
  getScheduleView,
  promoteTimedStep,
} from '../../src/domain/schedule';
import { setTimeZone } from '../support/time';

const stepsArbitrary = fc
  .array(fc.constantFrom('open', 'done', 'skipped'), { maxLength: 30 })
  .map(states =>
    states.map((state, position) => ({
      id: `step-${position}`,
      position,
      done: state === 'done',
      isSkipped: state === 'skipped',
    })),
  );

describe('getScheduleView', () => {
  test('with all steps visible, each step is in exactly one area', () => {
    fc.assert(
      fc.property(stepsArbitrary, steps => {
        const { currentStep, nextSteps, finishedSteps } = getScheduleView(
          steps,
          null,
        );
        const shownSteps = [
          ...finishedSteps,
          ...(currentStep ? [currentStep] : []),
          ...nextSteps,
        ];
        expect(
          shownSteps.sort((first, second) => first.position - second.position),
        ).toEqual(steps);
      }),
    );
  });

  test('a skipped step is never hidden, whatever the visible step count', () => {
    fc.assert(
      fc.property(
        stepsArbitrary,
        fc.constantFrom(1, 2, null),
        (steps, visibleStepCount) => {
          const { nextSteps, finishedSteps } = getScheduleView(
            steps,
            visibleStepCount,
          );
          expect([...nextSteps, ...finishedSteps]).toEqual(
            expect.arrayContaining(steps.filter(step => step.isSkipped)),
          );
        },
      ),
    );
  });
});

describe('promoteTimedStep', () => {
  test('makes an unfinished timed step current', () => {
    fc.assert(
      fc.property(stepsArbitrary, steps => {
        for (const step of steps.filter(
          ({ done, isSkipped }) => !done && !isSkipped,
        )) {
          const view = getScheduleView(promoteTimedStep(steps, step.id), null);
          expect(view.currentStep).toBe(step);
        }
      }),
    );
  });

  test('keeps the other steps in their order', () => {
    fc.assert(
      fc.property(stepsArbitrary, fc.nat(30), (steps, position) => {
        const timedId = `step-${position}`;
        const isOther = ({ id }) => id !== timedId;
        expect(promoteTimedStep(steps, timedId).filter(isOther)).toEqual(
          steps.filter(isOther),
        );
      }),
    );
  });
});

describe('getRoutineDayStart', () => {
  test.each([
    ['before 03:00', 'UTC', '2027-03-10T02:59:59Z', '2027-03-09T03:00:00Z'],
    ['at 03:00', 'UTC', '2027-03-10T03:00:00Z', '2027-03-10T03:00:00Z'],
    [
      'before clocks go forward',
      'America/New_York',
      '2027-03-14T01:59:00-05:00',
      '2027-03-13T03:00:00-05:00',
    ],
    [
      'as clocks go forward',
      'America/New_York',
      '2027-03-14T03:00:00-04:00',
      '2027-03-14T03:00:00-04:00',
    ],
    [
      'after clocks went back',
      'America/New_York',
      '2027-11-07T02:30:00-05:00',
      '2027-11-06T03:00:00-04:00',
    ],
    [
      'when 03:00 does not exist',
      'Europe/Helsinki',
      '2027-03-28T04:00:00+03:00',
      '2027-03-28T04:00:00+03:00',
    ],
    [
      'when 03:00 occurs twice',
      'Europe/Helsinki',
      '2027-10-31T03:30:00+02:00',
      '2027-10-31T03:00:00+03:00',
    ],
  ])('%s in %s', (_description, timeZone, now, expectedStart) => {
    setTimeZone(timeZone);

    expect(getRoutineDayStart(Date.parse(now))).toBe(Date.parse(expectedStart));
  });

  test('is at most 25 hours before now, in any zone', () => {
    const timeZones = fc.constantFrom(
      'America/Santiago',
      'Europe/London',
      'Asia/Kolkata',
      'Australia/Lord_Howe',
    );
    fc.assert(
      fc.property(
        timeZones,
        fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) }),
        (timeZone, now) => {
          setTimeZone(timeZone);
          const elapsedHours = (now - getRoutineDayStart(now)) / 3_600_000;
          expect(elapsedHours).toBeGreaterThanOrEqual(0);
          expect(elapsedHours).toBeLessThan(25);
        },
      ),
    );
  });
});
