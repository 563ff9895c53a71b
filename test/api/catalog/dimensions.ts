/** Exponents of metre, kilogram, second, ampere, kelvin and mole. */
export type Dimension = readonly number[];

export const DIMENSIONLESS: Dimension = [0, 0, 0, 0, 0, 0];

const BASE_UNITS = ['m', 'kg', 's', 'A', 'K', 'mol'];
const DERIVED_UNITS = {
  one: '',
  rad: '',
  sr: '',
  dB: '',
  delta_K: 'K',
  Hz: '1/s',
  Bq: '1/s',
  dpt: '1/m',
  N: 'kg*m/s2',
  Pa: 'N/m2',
  J: 'N*m',
  W: 'J/s',
  Gy: 'J/kg',
  Sv: 'J/kg',
  C: 'A*s',
  V: 'J/C',
  F: 'C/V',
  ohm: 'V/A',
  Ω: 'V/A',
  S: 'A/V',
  Wb: 'V*s',
  T: 'Wb/m2',
  H: 'Wb/A',
};

/** Returns the dimension of left × right^rightExponent. */
export function multiplyDimensions(left: Dimension, right: Dimension, rightExponent = 1) {
  return left.map((exponent, index) => exponent + right[index] * rightExponent);
}

export function formatDimension(dimension: Dimension) {
  // Rounding removes the residue of fractional exponents such as 1/3.
  return BASE_UNITS.map((unit, index) => `${unit}^${Number(dimension[index].toFixed(6))}`).join(
    ' ',
  );
}

function getNamedUnitDimension(name: string): Dimension {
  if (BASE_UNITS.includes(name)) return BASE_UNITS.map(unit => (unit === name ? 1 : 0));
  if (name in DERIVED_UNITS) return parseUnitDimension(DERIVED_UNITS[name]);
  throw new Error(`name "${name}" is not a coherent SI unit`);
}

function parseProductDimension(product: string) {
  return [...product.matchAll(/([A-Za-zΩ_]+)(-?\d+)?/g)].reduce(
    (dimension, [, name, exponent = '1']) =>
      multiplyDimensions(dimension, getNamedUnitDimension(name), Number(exponent)),
    DIMENSIONLESS,
  );
}

/** Reads a coherent SI unit, written as an id ("J/(kg*K)") or as printed ("m³/(kg·s²)"). */
export function parseUnitDimension(unit: string): Dimension {
  const [numerator, denominator = ''] = unit.normalize('NFKC').replaceAll('−', '-').split('/');
  return multiplyDimensions(
    parseProductDimension(numerator),
    parseProductDimension(denominator),
    -1,
  );
}
