import fc from 'fast-check';
import {
  countCharacters,
  findNameProblem,
  getUniqueName,
} from '../../src/domain/text';

test.each([
  ['', 'blank'],
  [' \t ', 'blank'],
  ['a'.repeat(41), 'tooLong'],
  [` ${'a'.repeat(40)} `, null],
  ['🐤'.repeat(40), null],
])('findNameProblem(%j, 40) is %s', (name, expectedProblem) => {
  expect(findNameProblem(name, 40)).toBe(expectedProblem);
});

test('getUniqueName takes the first free number', () => {
  expect(getUniqueName('Bed', new Set(['Bed', 'Bed (2)']), 40)).toBe('Bed (3)');
});

test('getUniqueName returns distinct names within the limit', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 40, size: 'max' }),
      name => {
        const usedNames = new Set<string>();
        for (let index = 0; index < 12; index += 1) {
          usedNames.add(getUniqueName(name, usedNames, 40));
        }
        expect(usedNames.size).toBe(12);
        expect(
          Math.max(...[...usedNames].map(countCharacters)),
        ).toBeLessThanOrEqual(40);
      },
    ),
  );
});
