import { matchesFilter } from '../../../src/api/search';

test.each([
  ['ft foot', 'feet', true],
  ['in inch', 'inches', true],
  ['D dioptre', 'diopter', true],
  ['ly light-year', 'lightyear', true],
  ['µm micrometre', 'micron', true],
  ['Mars · mass', 'mass of mars', true],
  ['Earth · mass', "earth's mass", true],
  ['°C degree Celsius', '°', true],
  ['K kelvin', '°', false],
  ['K kelvin', 'celsius', false],
  ['K kelvin', '', true],
])('"%s" matches "%s": %s', (text, query, expected) => {
  expect(matchesFilter(text, query)).toBe(expected);
});

test('refuses a pasted megabyte', () => {
  expect(matchesFilter('m metre', 'm '.repeat(500_000))).toBe(false);
});
