import { getDefaultUnitId, readInput } from '../../../src/api/calculator/variables';

const angle = { siUnit: 'rad', min: 0, max: Math.PI / 2 };
const temperature = { siUnit: 'K', min: 0 };
const length = { siUnit: 'm', min: null };

test.each([
  [angle, 90, 'deg', null],
  [angle, 0.25, 'rev', null],
  [angle, 90.000001, 'deg', { reason: 'above-max', bound: { value: 90, unitId: 'deg' } }],
  [angle, -1e-300, 'deg', { reason: 'below-min', bound: { value: 0, unitId: 'deg' } }],
  [temperature, -459.67, 'degF', null],
  [temperature, -300, 'degC', { reason: 'below-min', bound: { value: -273.15, unitId: 'degC' } }],
  [length, 1e308, 'km', { reason: 'overflow' }],
  [length, 1, 'kg', { reason: 'unknown-unit' }],
  [length, 1, 'constructor', { reason: 'unknown-unit' }],
])('the error of readInput(%j, %d %s) is %j', (variable, value, unitId, expected) => {
  const input = readInput(variable, { value, unitId });
  expect(typeof input === 'number' ? null : input).toEqual(expected);
});

test.each([
  [length, 'm'],
  [angle, 'deg'],
  [{ ...angle, defaultUnitId: 'rad' }, 'rad'],
])('the default unit of %j is %s', (variable, expected) => {
  expect(getDefaultUnitId(variable)).toBe(expected);
});
