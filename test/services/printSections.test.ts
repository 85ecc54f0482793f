import { getStarterTemplate } from '../../src/assets/readyMadeBoards';
import { getPrintSections } from '../../src/services/print/printSections';

test('a board whose size items do not match its levels prints the default sizes', () => {
  const { options, items } = getStarterTemplate('feelings', false);

  const [, sizeSection] = getPrintSections({
    board: { ...options, sizeLevels: 3 },
    items,
  });

  expect(sizeSection.cards.map(card => card.label)).toEqual([
    'Small',
    'Medium',
    'Big',
  ]);
});
