import { formatQuantity } from '../../../src/api/units';

describe('formatQuantity', () => {
  test.each([
    [5, 'm/s2', '5 m/s²'],
    [30, 'deg', '30°'],
    [2, 'arcsec', '2″'],
    [20, 'degC', '20 °C'],
    [45, 'percent', '45%'],
    [4 / 3, 'one', '1,33'],
  ])('prints %d %s as %s', (value, unitId, expected) => {
    expect(formatQuantity({ value, unitId }, { sigFigs: 3, decimalSeparator: ',' })).toBe(expected);
  });
});
