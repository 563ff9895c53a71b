import fc from 'fast-check';
import { solveEquation, solveSystem } from '../../../src/api/solver';
import { FUZZ_PARAMETERS } from '../expression/arbitraries';
import { multiplyFactors, printPolynomial } from './polynomials';

const smallInteger = fc.integer({ min: -20, max: 20 });
const positiveInteger = fc.integer({ min: 1, max: 20 });
const decimalExponent = fc.integer({ min: -12, max: 12 });

function expectSameRoots(actual, expected) {
  expect(actual).toHaveLength(expected.length);
  expect(actual).toEqual(expect.arrayContaining(expected));
}

test('recovers the repeated and complex roots of an expanded polynomial at any scale', () => {
  const gaussianRoots = fc.uniqueArray(
    fc.record({
      real: smallInteger,
      imaginary: fc.oneof(fc.constant(0), positiveInteger),
      multiplicity: fc.integer({ min: 1, max: 3 }),
    }),
    { minLength: 1, maxLength: 3, selector: root => `${root.real},${root.imaginary}` },
  );
  const property = fc.property(gaussianRoots, decimalExponent, (roots, exponent) => {
    const factors = roots.flatMap(({ real, imaginary, multiplicity }) => {
      const factor = imaginary === 0 ? [-real, 1] : [real ** 2 + imaginary ** 2, -2 * real, 1];
      return Array(multiplicity).fill(factor.map(BigInt));
    });
    const input = printPolynomial(multiplyFactors(factors), exponent);
    fc.pre(input.length <= 500);
    const expected = roots.flatMap(root =>
      [...new Set([root.imaginary, -root.imaginary])].map(imaginary => ({
        real: Number(`${root.real}e${exponent}`),
        imaginary: Number(`${imaginary}e${exponent}`),
        multiplicity: root.multiplicity,
      })),
    );
    expectSameRoots(solveEquation(input).roots, expected);
  });
  fc.assert(property, FUZZ_PARAMETERS);
});

test('recovers roots that are spread over 40 orders of magnitude', () => {
  const spreadRoot = fc
    .tuple(smallInteger, fc.integer({ min: -20, max: 20 }))
    .map(([mantissa, exponent]) => Number(`${mantissa}e${exponent}`));
  const property = fc.property(
    fc.uniqueArray(spreadRoot, { minLength: 2, maxLength: 8 }),
    roots => {
      const input = roots.map(root => `(x - ${root.toExponential()})`).join('');
      const expected = roots.map(real => ({ real, imaginary: 0, multiplicity: 1 }));
      expectSameRoots(solveEquation(input).roots, expected);
    },
  );
  fc.assert(property, FUZZ_PARAMETERS);
});

test('recovers the double root √a + √b from separately rounded coefficients', () => {
  const property = fc.property(positiveInteger, positiveInteger, (a, b) => {
    const input = `x^2 - 2(sqrt(${a}) + sqrt(${b}))x + ${a + b} + 2sqrt(${a * b})`;
    const real = expect.closeTo(Math.sqrt(a) + Math.sqrt(b), 13);
    expect(solveEquation(input).roots).toEqual([{ real, imaginary: 0, multiplicity: 2 }]);
  });
  fc.assert(property, FUZZ_PARAMETERS);
});

describe('systems', () => {
  const UNKNOWNS = ['a', 'I1', 'T', 'theta'];
  const system = fc.integer({ min: 2, max: 4 }).chain(size => {
    const vector = fc.array(smallInteger, { minLength: size, maxLength: size });
    // A dominant diagonal makes the matrix regular.
    const matrix = fc
      .array(vector, { minLength: size, maxLength: size })
      .map(rows => rows.map((row, index) => row.with(index, row[index] + 100)));
    return fc.record({ matrix, solution: vector, exponent: fc.integer({ min: -34, max: 30 }) });
  });

  function printSystem({ matrix, solution, exponent }) {
    return matrix.map(row => {
      const terms = row.map((coefficient, index) => `${coefficient / 10} ${UNKNOWNS[index]}`);
      const total = row.reduce((sum, coefficient, index) => sum + coefficient * solution[index], 0);
      return `${terms.join(' + ')} = ${total}e${exponent - 1}`;
    });
  }

  test('recovers the solution of a regular system exactly', () => {
    const property = fc.property(system, sample => {
      const expected = sample.solution.map(value => Number(`${value}e${sample.exponent}`));
      expect(Object.values(solveSystem(printSystem(sample)).values)).toEqual(expected);
    });
    fc.assert(property, FUZZ_PARAMETERS);
  });

  test('detects a row that is a combination of the others', () => {
    const property = fc.property(system, sample => {
      const rows = sample.matrix.slice(1);
      const combination = rows[0].map((value, index) => 3 * value - 7 * rows.at(-1)[index]);
      const equations = printSystem({ ...sample, matrix: [combination, ...rows] });
      expect(solveSystem(equations)).toEqual({ status: 'no-unique-solution', reason: 'dependent' });
    });
    fc.assert(property, FUZZ_PARAMETERS);
  });
});
