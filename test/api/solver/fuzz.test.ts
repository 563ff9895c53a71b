import fc from 'fast-check';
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
