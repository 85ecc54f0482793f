import fc from 'fast-check';
import { searchItems } from '../../src/domain/itemSearch';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

function createItem(label, synonyms = []) {
  return { label, synonyms };
}

function searchLabels(labels, query) {
  return searchItems(
    labels.map(label => createItem(label)),
    query,
  ).map(item => item.label);
}

describe('searchItems', () => {
  it('returns every item in order for a blank query', () => {
    expect(searchLabels(['Bath', '', 'Apple'], '  ')).toEqual([
      'Bath',
      '',
      'Apple',
    ]);
  });

  it('matches the start of any word', () => {
    expect(searchLabels(['Brush teeth', 'Bath'], 'tee')).toEqual([
      'Brush teeth',
    ]);
  });

  it('does not match inside a word', () => {
    expect(searchLabels(['Chair', 'Brush hair'], 'hair')).toEqual([
      'Brush hair',
    ]);
  });

  it('requires every query word, in any order', () => {
    expect(
      searchLabels(['Wash hands', 'Wash hair', 'Dry hands'], 'hands wash'),
    ).toEqual(['Wash hands']);
  });

  it.each([
    ['Crème brûlée', 'CREME brulee'],
    ['Cafe', 'café'],
    ['Straße', 'strasse'],
    ['İlaç', 'ilac'],
    ['Ύπνος', 'υπνοσ'],
    ['Чистить зубы', 'ЗУБ'],
    ['שָׁלוֹם', 'שלום'],
    ['हाथ धोना', 'धो'],
    ['歯を磨く', '磨く'],
    ['แปรงฟัน', 'ฟัน'],
    ["Friend's house", 'friends'],
    ["Friend's house", 'friend’s'],
    ['X-ray', 'x ray'],
    ['Park 🐶', '🐶'],
  ])('finds "%s" by "%s"', (label, query) => {
    expect(searchLabels([label, 'Other'], query)).toEqual([label]);
  });

  it('ranks the exact label, then label matches, then synonym matches', () => {
    const synonymMatch = createItem('Potty', ['toilet']);
    const labelMatch = createItem('Toilet paper');
    const exactMatch = createItem('Toilet');

    expect(
      searchItems([synonymMatch, labelMatch, exactMatch], 'toilet'),
    ).toEqual([exactMatch, labelMatch, synonymMatch]);
  });

  it('combines a label word with a synonym word', () => {
    const item = createItem('Pajamas off', ['pyjamas']);

    expect(searchItems([item], 'pyjamas off')).toEqual([item]);
  });

  it('finds any item by its own label', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), label => {
        expect(searchLabels([label], label)).toEqual([label]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never adds a result when the query grows', () => {
    const text = fc.string({
      unit: fc.constantFrom(...'abÁé -'),
      maxLength: 6,
    });
    const items = fc.array(
      fc.record({ label: text, synonyms: fc.array(text) }),
    );

    fc.assert(
      fc.property(items, text, text, (candidates, query, suffix) => {
        expect(searchItems(candidates, query)).toEqual(
          expect.arrayContaining(searchItems(candidates, query + suffix)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
