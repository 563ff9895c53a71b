import { solveFormula } from '../../../src/api/calculator';
import { getFormula } from '../../../src/api/catalog';
import { createRequest } from './createRequest';

const PROBLEMS = [
  [
    'a negative charge',
    'radius-of-a-charge-in-a-magnetic-field',
    'r',
    'mm',
    { m: '9.11e-31 kg', v: '2e6 m/s', q: '-1.6e-19 C', B: '0.01 T' },
    [1.139],
  ],
  [
    'a negative charge',
    'speed-of-a-charge-accelerated-through-a-voltage',
    'v',
    'km/s',
    { m: '9.11e-31 kg', q: '-1.6e-19 C', V: '250 V' },
    [9371],
  ],
  ['released heat', 'latent-heat', 'm', 'kg', { Q: '-83.5 kJ', L: '-334 kJ/kg' }, [0.25]],
  ['rounded data', 'bohr-orbit-radius', 'n', 'one', { r: '0.0529 nm', Z: '1 one' }, [0.9998]],
  [
    'rounded data',
    'braggs-law',
    'm',
    'one',
    { d: '0.282 nm', theta: '15.8 deg', lambda: '0.154 nm' },
    [0.9972],
  ],
  [
    'a vertical vector',
    'direction-of-a-force-pointing-right',
    'theta',
    'deg',
    { F_y: '5 N', F_x: '0 N' },
    [90],
  ],
  ['a low speed', 'relativistic-kinetic-energy', 'K', 'J', { m: '1000 kg', v: '30 m/s' }, [450000]],
  [
    'the exact critical angle',
    'snells-law',
    'theta_2',
    'deg',
    { n_1: '2 one', n_2: '1 one', theta_1: '30 deg' },
    [90],
  ],
];

test.each(PROBLEMS)(
  'solves with %s: %s',
  (_description, formulaId, solveFor, unitId, inputs, expected) => {
    const { roots } = solveFormula(getFormula(formulaId), createRequest(solveFor, unitId, inputs));
    expect(roots.map(root => Number(root.toPrecision(4)))).toEqual(expected);
  },
);
