import fc from 'fast-check';
import {
  getDefaultPaperSize,
  isMostlyRightToLeft,
  paginateSections,
  PAPER_SIZES,
  PRINT_LAYOUTS,
} from '../../src/domain/print';

test('pages hold every card once, in order, and no page is empty', () => {
  const sections = fc.array(
    fc.record({
      heading: fc.option(fc.string()),
      cards: fc.array(fc.nat(), { maxLength: 30, size: 'max' }),
    }),
  );
  const options = fc.record({
    layout: fc.constantFrom(...PRINT_LAYOUTS),
    paperSize: fc.constantFrom(...PAPER_SIZES),
  });
  fc.assert(
    fc.property(sections, options, (generatedSections, generatedOptions) => {
      const pages = paginateSections(generatedSections, generatedOptions);

      expect(pages.flat().flatMap(row => row.cards)).toEqual(
        generatedSections.flatMap(section => section.cards),
      );
      expect(pages).not.toContainEqual([]);
    }),
  );
});

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['GB', 'a4'],
  ['', 'a4'],
])('the default paper in "%s" is %s', (countryCode, paperSize) => {
  expect(getDefaultPaperSize(countryCode)).toBe(paperSize);
});

test.each([
  [['בוקר', 'ארוחה', 'iPad', '', ''], true],
  [['Morning', 'Breakfast', 'سلام'], false],
])('%j is right to left: %s', (labels, isRightToLeft) => {
  expect(isMostlyRightToLeft(labels)).toBe(isRightToLeft);
});

test('a section that fits on one page is not split across two', () => {
  const sections = [6, 5].map(cardCount => ({
    heading: 'Heading',
    cards: Array(cardCount).fill(0),
  }));

  const pages = paginateSections(sections, {
    layout: 'strip',
    paperSize: 'letter',
  });

  expect(pages.map(rows => rows.length)).toEqual([6, 5]);
});
