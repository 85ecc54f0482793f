import fc from 'fast-check';
import { getSafeFileStem } from '../../src/domain/fileName';

test('any text gives one visible path segment without reserved characters', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'a. /\\:*?"<>|#%\n\u202e😀'),
  });
  fc.assert(
    fc.property(text, name => {
      expect(getSafeFileStem(name, 'a')).toMatch(
        /^(?![. ])[a. 😀]+(?<![. ])$/u,
      );
    }),
  );
});

test.each(['صباح الخير', '朝のしたく', "Mia's day (2)"])('%s is kept', name => {
  expect(getSafeFileStem(name, 'Board')).toBe(name);
});
