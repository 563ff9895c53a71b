import { readFileSync } from 'node:fs';
import path from 'node:path';
import { solveForVariable } from '../../../src/api/algebra';
import { expectRoots } from './expectRoots';

// The Feynman equations (Udrescu and Tegmark) and cases at SI magnitudes, solved at 120 digits.
const cases = readFileSync(path.join(__dirname, '../../fixtures/formulas.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

test.each(cases)('$id', ({ arguments: [request], expected, tolerance }) => {
  const result = solveForVariable(request);
  expect(result.status).toBe(expected.status);
  expectRoots(result.roots, expected.roots, tolerance);
});
