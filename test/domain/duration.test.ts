import fc from 'fast-check';
import {
  getLongerDuration,
  getShorterDuration,
} from '../../src/domain/duration';

test('a longer duration is above the current one and at most 120 min', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 7199 }), seconds => {
      expect(getLongerDuration(seconds)).toBeGreaterThan(seconds);
      expect(getLongerDuration(seconds)).toBeLessThanOrEqual(7200);
    }),
  );
});

test('a shorter duration is below the current one and at least 10 s', () => {
  fc.assert(
    fc.property(fc.integer({ min: 11, max: 7200 }), seconds => {
      expect(getShorterDuration(seconds)).toBeLessThan(seconds);
      expect(getShorterDuration(seconds)).toBeGreaterThanOrEqual(10);
    }),
  );
});

test('shortening undoes lengthening for every round duration', () => {
  for (let seconds = 10; seconds < 7200; seconds = getLongerDuration(seconds)) {
    expect(getShorterDuration(getLongerDuration(seconds))).toBe(seconds);
  }
});
