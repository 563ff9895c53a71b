import { findGreekLetter, listGreekLetters } from '../../../src/api/catalog';

const letters = listGreekLetters();

test('the 24 letters are in alphabetical order', () => {
  expect(letters.map(letter => letter.lower).join('')).toBe('αβγδεζηθικλμνξοπρστυφχψω');
});

test('each capital is the Greek one, not a Latin lookalike', () => {
  expect(letters.filter(({ upper, lower }) => upper !== lower.toUpperCase())).toEqual([]);
});

test('uses holds the meanings of both cases', () => {
  expect(findGreekLetter('omega').uses).toEqual(
    expect.arrayContaining(['Angular velocity', 'Ohm']),
  );
});

test('only omicron has no meaning in physics', () => {
  expect(letters.filter(letter => letter.uses.length === 0)).toMatchObject([{ id: 'omicron' }]);
});
