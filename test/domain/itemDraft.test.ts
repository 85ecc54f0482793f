import fc from 'fast-check';
import {
  BLANK_ITEM_VALUES,
  changeLabel,
  changePicture,
  findItemProblem,
  findStockKey,
} from '../../src/domain/itemDraft';

const getLabel = key => key.toUpperCase();
const BATH = changePicture(BLANK_ITEM_VALUES, 'stock:image:bath', getLabel);

describe('changePicture', () => {
  test('a second stock picture replaces the label and clip of the first', () => {
    expect(changePicture(BATH, 'stock:image:bed', getLabel)).toMatchObject({
      label: 'BED',
      audioId: 'stock:audio:bed',
    });
  });

  test('an own label stays, and gets no clip', () => {
    const values = { ...BLANK_ITEM_VALUES, label: 'Splash' };

    expect(changePicture(values, 'stock:image:bath', getLabel)).toMatchObject({
      label: 'Splash',
      audioId: null,
    });
  });

  test('an own recording stays', () => {
    const values = { ...BLANK_ITEM_VALUES, audioId: 'voice.m4a' };

    expect(changePicture(values, 'stock:image:bath', getLabel)).toMatchObject({
      label: '',
      audioId: 'voice.m4a',
    });
  });

  test('a photo keeps the clip that says the label', () => {
    expect(changePicture(BATH, 'photo.jpg', getLabel)).toMatchObject({
      label: 'BATH',
      audioId: 'stock:audio:bath',
    });
  });

  test('a photo detaches the clip of an item with no label', () => {
    expect(
      changePicture({ ...BATH, label: '' }, 'photo.jpg', getLabel),
    ).toMatchObject({ audioId: null, detachedAudioId: 'stock:audio:bath' });
  });
});

test('a detached clip returns when the label matches it again, in any case', () => {
  const renamed = changeLabel(BATH, 'Bat', getLabel);

  expect(changeLabel(renamed, 'bath ', getLabel)).toMatchObject({
    audioId: 'stock:audio:bath',
    detachedAudioId: null,
  });
});

test('after any edits, a built-in clip says the label or names the picture of a blank one', () => {
  const editArbitrary = fc.oneof(
    fc
      .constantFrom('', 'BATH', 'BED', 'Splash')
      .map(label => values => changeLabel(values, label, getLabel)),
    fc
      .constantFrom('stock:image:bath', 'stock:image:bed', 'photo.jpg')
      .map(imageId => values => changePicture(values, imageId, getLabel)),
  );

  fc.assert(
    fc.property(fc.array(editArbitrary), edits => {
      const { label, imageId, audioId } = edits.reduce(
        (values, edit) => edit(values),
        BATH,
      );

      expect([
        null,
        label === '' ? findStockKey(imageId) : label.toLowerCase(),
      ]).toContain(findStockKey(audioId));
    }),
  );
});

test.each([
  [' ', null, 'empty'],
  ['', 'photo.jpg', null],
  ['🐦'.repeat(30), null, null],
  ['x'.repeat(31), 'photo.jpg', 'tooLong'],
])(
  'findItemProblem for label "%s" and image %s is %s',
  (label, imageId, expected) => {
    expect(findItemProblem({ label, imageId, audioId: null })).toBe(expected);
  },
);
