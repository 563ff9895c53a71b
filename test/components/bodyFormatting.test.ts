import { getBody, listBodies } from '../../src/api/catalog';
import { parseNumber } from '../../src/api/numbers';
import { describeBody } from '../../src/components/catalog/describeBody';
import { formatBodyNotes } from '../../src/screens/bodies/bodyNotes';
import { listBodyProperties } from '../../src/screens/bodies/bodyProperties';
import { formatBodySummary } from '../../src/screens/bodies/formatBody';

function formatProperty(bodyId, label, separator = '.') {
  const { text, caption } = listBodyProperties(getBody(bodyId), separator).find(
    property => property.label === label,
  );
  return [text, caption].filter(Boolean).join(' | ').replace(/\s/g, ' ');
}

describe('listBodyProperties', () => {
  const PHYSICAL_LABELS = ['Mass', 'Mean radius', 'Surface gravity'];

  test.each([
    ['sun', []],
    ['venus', ['Orbital period', 'Distance from the Sun', 'Moons']],
    ['pluto', ['Orbital period', 'Distance from the Sun', 'Moons']],
    ['titan', ['Orbital period', 'Distance from Saturn', 'Distance from the Sun']],
  ])('lists only the properties that apply to %s', (bodyId, orbitalLabels) => {
    const labels = listBodyProperties(getBody(bodyId), '.').map(property => property.label);
    expect(labels).toEqual([...PHYSICAL_LABELS, ...orbitalLabels]);
  });

  test.each([
    ['mars', 'Mass', '6.4169 × 10²³ kg | 0.107 × Earth'],
    ['mars', 'Mean radius', '3389.5 km | 0.532 × Earth'],
    ['mars', 'Surface gravity', '3.713 m/s² | 0.379 × Earth'],
    ['mars', 'Orbital period', '686.98 days | 1.88 years'],
    ['mars', 'Distance from the Sun', '1.5237 AU | 228 million km'],
    ['sun', 'Mass', '1.9884 × 10³⁰ kg | 333 000 × Earth'],
    ['earth', 'Mass', '5.9722 × 10²⁴ kg'],
    ['earth', 'Orbital period', '365.256 days | 1 year'],
    ['saturn', 'Distance from the Sun', '9.5367 AU | 1.43 billion km'],
    ['saturn', 'Moons', '293 | As of August 2026'],
    ['moon', 'Distance from Earth', '384 400 km | 60.3 Earth radii'],
    ['titan', 'Distance from the Sun', '9.5367 AU | Same as Saturn'],
    ['phobos', 'Mass', '1.06 × 10¹⁶ kg | 1.77 × 10⁻⁹ × Earth'],
    ['phobos', 'Orbital period', '0.31891 days | 7.65 hours'],
  ])('formats %s: %s', (bodyId, label, expectedText) => {
    expect(formatProperty(bodyId, label)).toBe(expectedText);
  });

  test('gives a ratio no more digits than its source value has', () => {
    expect(formatProperty('makemake', 'Mass')).toBe('2.7 × 10²¹ kg | 0.00045 × Earth');
  });

  test('uses the decimal separator in the value and the caption', () => {
    expect(formatProperty('mars', 'Mean radius', ',')).toBe('3389,5 km | 0,532 × Earth');
  });

  test.each(['.', ','])('copies only text that parses with the separator "%s"', separator => {
    const unparsedProperties = listBodies()
      .flatMap(body => listBodyProperties(body, separator))
      .filter(({ clipboardText }) => parseNumber(clipboardText, separator).status !== 'ok');
    expect(unparsedProperties).toEqual([]);
  });
});

test.each([
  ['sun', 'Star'],
  ['mercury', '0.387 AU · no moons'],
  ['earth', '1 AU · 1 moon'],
  ['saturn', '9.54 AU · 293 moons'],
  ['moon', '27.3-day orbit'],
  ['deimos', '30.3-hour orbit'],
])('formatBodySummary of %s is "%s"', (bodyId, expectedText) => {
  expect(formatBodySummary(getBody(bodyId), '.')).toBe(expectedText);
});

test.each([
  ['sun', 'Star'],
  ['mercury', 'First planet from the Sun'],
  ['neptune', 'Eighth planet from the Sun'],
  ['ceres', 'Dwarf planet'],
  ['charon', 'Moon of Pluto'],
])('describeBody of %s is "%s"', (bodyId, expectedText) => {
  expect(describeBody(getBody(bodyId))).toBe(expectedText);
});

test.each([
  ['jupiter', '1 bar'],
  ['neptune', '1 bar'],
  ['earth', 'equator'],
  ['titan', 'mean radius'],
  ['triton', 'retrograde'],
  ['makemake', 'preliminary'],
])('formatBodyNotes of %s mentions "%s"', (bodyId, expectedText) => {
  expect(formatBodyNotes(getBody(bodyId))).toContain(expectedText);
});
