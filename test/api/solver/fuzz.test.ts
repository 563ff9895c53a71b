import fc from 'fast-check';
import { solveEquation, solveSystem } from '../../../src/api/solver';
import { FUZZ_PARAMETERS } from '../expression/arbitraries';
import {
  EQUATION_ARBITRARIES,
  hasValidRoots,
  hasValidValues,
  SYSTEM_ARBITRARIES,
} from './fuzzProperties';

test.each(Object.entries(EQUATION_ARBITRARIES))(
  'solveEquation returns only finite roots that satisfy %s',
  (_name, arbitrary) => {
    fc.assert(fc.property(arbitrary, hasValidRoots), FUZZ_PARAMETERS);
  },
);

test.each(Object.entries(SYSTEM_ARBITRARIES))(
  'solveSystem returns only finite values that satisfy %s',
  (_name, arbitrary) => {
    fc.assert(fc.property(arbitrary, hasValidValues), FUZZ_PARAMETERS);
  },
);

// The properties above also hold for a solver that refuses every input.
test.each([
  ['grammar-built equations', 0.3, EQUATION_ARBITRARIES['grammar-built equations'], solveEquation],
  [
    'mostly rational equations',
    0.3,
    EQUATION_ARBITRARIES['mostly rational equations'],
    solveEquation,
  ],
  ['linear systems', 0.1, SYSTEM_ARBITRARIES['linear equations'], solveSystem],
])('the solved share of %s exceeds %d', (_name, minShare, arbitrary, solveInput) => {
  const inputs = fc.sample(arbitrary, { ...FUZZ_PARAMETERS, numRuns: 60 });
  const solvedInputs = inputs.filter(input => solveInput(input).status === 'solved');
  expect(solvedInputs.length / inputs.length).toBeGreaterThan(minShare);
});
