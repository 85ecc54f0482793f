import {
  formatCountdown,
  formatDuration,
} from '../../src/utils/formatDuration';

test.each([
  [10, '10 s'],
  [90, '1 min 30 s'],
  [300, '5 min'],
  [3900, '1 h 5 min'],
  [7200, '2 h'],
])('formatDuration(%i) is "%s"', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [200, '3:20'],
  [3599, '59:59'],
  [3905, '1:05:05'],
])('formatCountdown(%i) is "%s"', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
