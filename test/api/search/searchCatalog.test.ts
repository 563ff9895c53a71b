import fc from 'fast-check';
import { getFormula, ITEM_KINDS, listFormulas } from '../../../src/api/catalog';
import { searchCatalog } from '../../../src/api/search';

function listResultIds(query, kind?) {
  return searchCatalog(query, { kind }).map(reference => reference.id);
}

describe.each([
  [
    'symbols',
    [
      ['G', 'constant', 'G'],
      ['g', 'constant', 'g_0'],
      ['c', 'constant', 'c'],
      ['k', 'constant', 'k_B'],
      ['h', 'constant', 'h'],
      ['e', 'constant', 'q_e'],
      ['hbar', 'constant', 'hbar'],
      ['h-bar', 'constant', 'hbar'],
      ['ℏ', 'constant', 'hbar'],
      ['ε₀', 'constant', 'epsilon_0'],
      ['mu0', 'constant', 'mu_0'],
      ['NA', 'constant', 'N_A'],
      ['Na', 'element', 'Na'],
      ['Fe', 'element', 'Fe'],
      [' fe ', 'element', 'Fe'],
      ['As', 'element', 'As'],
      ['26', 'element', 'Fe'],
      ['λ', 'greek-letter', 'lambda'],
      ['Σ', 'greek-letter', 'sigma'],
      ['µ', 'greek-letter', 'mu'],
      ['eV', 'unit', 'eV'],
      ['meV', 'unit', 'meV'],
      ['MeV', 'unit', 'MeV'],
      ['°C', 'unit', 'degC'],
      ['m/s^2', 'unit', 'm/s2'],
      ['A', 'unit', 'A'],
    ],
  ],
  [
    'equations',
    [
      ['F=ma', 'formula', 'newtons-second-law'],
      ['f = m a', 'formula', 'newtons-second-law'],
      ['F = m × a', 'formula', 'newtons-second-law'],
      ['a=F/m', 'formula', 'newtons-second-law'],
      ['E=mc2', 'formula', 'mass-energy-equivalence'],
      ['E = mc²', 'formula', 'mass-energy-equivalence'],
      ['pv=nrt', 'formula', 'ideal-gas-law'],
      ['PV=nR', 'formula', 'ideal-gas-law'],
      ['v=λf', 'formula', 'wave-speed'],
      ['Q=mcΔT', 'formula', 'specific-heat-capacity'],
      ['KE = ½mv²', 'formula', 'kinetic-energy'],
      ['W=qV', 'formula', 'energy-from-potential-difference'],
      ['mgh', 'formula', 'gravitational-potential-energy'],
      ['v=u+at', 'formula', 'velocity-after-constant-acceleration'],
      ['v^2=u^2+2as', 'formula', 'velocity-from-acceleration-and-displacement'],
    ],
  ],
  [
    'names that several kinds share',
    [
      ['Titan', 'body', 'titan'],
      ['lambda', 'greek-letter', 'lambda'],
      ['light year', 'unit', 'ly'],
      ['speed of light', 'constant', 'c'],
      ['electron mass', 'constant', 'm_e'],
    ],
  ],
  [
    'a quantity, a property or a conversion',
    [
      ['speed', 'formula', 'average-speed'],
      ['acceleration', 'formula', 'average-acceleration'],
      ['work', 'formula', 'work-done-by-a-force'],
      ['speed from kinetic energy', 'formula', 'kinetic-energy'],
      ['mass of mars', 'body', 'mars'],
      ['km/h to m/s', 'unit', 'km/h'],
      ['celsius to kelvin', 'unit', 'degC'],
    ],
  ],
  [
    'apostrophes and ordinals',
    [
      ['newtons 2nd law', 'formula', 'newtons-second-law'],
      ['Newton’s second law', 'formula', 'newtons-second-law'],
      ['gauss law', 'formula', 'gausss-law'],
      ["Stokes' law", 'formula', 'stokes-law'],
      ['plancks constant', 'constant', 'h'],
    ],
  ],
  [
    'typos',
    [
      ['kinetc enrgy', 'formula', 'kinetic-energy'],
      ['centripedal froce', 'formula', 'centripetal-force'],
      ['bernouli', 'formula', 'bernoullis-equation'],
      ['swarzschild radius', 'formula', 'schwarzschild-radius'],
      ['average accelar', 'formula', 'average-acceleration'],
      ['flourine', 'element', 'F'],
    ],
  ],
  [
    'prefixes',
    [
      ['kinetic en', 'formula', 'kinetic-energy'],
      ['grav potential energy', 'formula', 'gravitational-potential-energy'],
      ['avog', 'constant', 'N_A'],
      ['jup', 'body', 'jupiter'],
      ['the', 'greek-letter', 'theta'],
    ],
  ],
  [
    'plurals',
    [
      ['inches', 'unit', 'in'],
      ['feet', 'unit', 'ft'],
      ['densities', 'formula', 'density'],
    ],
  ],
  [
    'other spellings',
    [
      ['aluminum', 'element', 'Al'],
      ['sulphur', 'element', 'S'],
      ['kilometers per hour', 'unit', 'km/h'],
      ['quantization of charge', 'formula', 'quantisation-of-charge'],
      ['lightyear', 'unit', 'ly'],
      ['horse power', 'unit', 'hp'],
    ],
  ],
  [
    'filler words',
    [
      ['how do I find the kinetic energy', 'formula', 'kinetic-energy'],
      ['what is the value of G?', 'constant', 'G'],
      ['charge of an electron', 'constant', 'q_e'],
      ['momentum of a wombat', 'formula', 'momentum'],
    ],
  ],
])('%s', (_title, cases) => {
  test.each(cases)('"%s" finds the %s %s first', (query, kind, id) => {
    expect(searchCatalog(query)[0]).toEqual({ kind, id });
  });
});

test("a variable's symbol finds the formulas that use it", () => {
  expect(listResultIds('v_rms', 'formula')).toContain('rms-speed-of-gas-molecules');
});

test.each([
  '',
  '  ',
  '=',
  '?!',
  'how do I',
  'asdfgh',
  'qwerty uiop',
  'lorem ipsum dolor',
  'x=zq',
  '119',
  '🚀',
  'שלום',
])('"%s" finds nothing', query => {
  expect(searchCatalog(query)).toEqual([]);
});

describe('list filters', () => {
  test.each(ITEM_KINDS)('the kind %s excludes the other kinds', kind => {
    expect(new Set(searchCatalog('m', { kind }).map(reference => reference.kind))).toEqual(
      new Set([kind]),
    );
  });

  test.each([
    ['noble gases', 'element', ['He', 'Ne', 'Ar', 'Kr', 'Xe', 'Rn', 'Og']],
    ['kinetic energy', 'constant', []],
  ])('"%s" lists only the matching %s records', (query, kind, expected) => {
    expect(listResultIds(query, kind)).toEqual(expected);
  });

  test('a common word of the query does not list every record that has it', () => {
    expect(listResultIds('ohms law', 'formula').length).toBeLessThanOrEqual(5);
  });

  test.each(['energy', 'force', 'density', 'power', 'momentum', 'pressure', 'kinetic energy'])(
    '"%s" lists every formula with that in its name',
    query => {
      const expected = listFormulas()
        .map(({ name }) => name)
        .filter(name => new RegExp(`\\b${query}\\b`, 'i').test(name));
      const names = listResultIds(query, 'formula').map(id => getFormula(id).name);
      expect(expected.filter(name => !names.includes(name))).toEqual([]);
    },
  );
});

describe('any text', () => {
  test.each(['__proto__', 'constructor', 'toString', '</script>', '#exact:G', '\\frac{'])(
    '"%s" does not throw',
    query => {
      expect(() => searchCatalog(query)).not.toThrow();
    },
  );

  test('only the start of a pasted megabyte is searched', () => {
    expect(searchCatalog(`Titan${' '.repeat(1_000_000)}iron`)).toEqual(searchCatalog('Titan'));
  });

  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem());

  test('no record is listed twice', () => {
    fc.assert(
      fc.property(textArbitrary, query => {
        const keys = searchCatalog(query).map(({ kind, id }) => `${kind} ${id}`);
        expect(new Set(keys).size).toBe(keys.length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('results do not depend on the previous query', () => {
    searchCatalog('');
    const expected = searchCatalog('car force');
    searchCatalog('car');
    expect(searchCatalog('car force')).toEqual(expected);
  });
});
