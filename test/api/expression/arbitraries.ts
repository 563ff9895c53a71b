import fc from 'fast-check';
import { FUNCTION_NAMES } from '../../../src/api/expression';

/** Set FUZZ_RUN_COUNT for a longer run. */
export const FUZZ_PARAMETERS = { seed: 271828, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300) };

const TEXT_FRAGMENTS = [
  ...'0123456789xxxeEy+-*/^()[]{}=.,_  πθΔ√×÷−²⁻₀٣２\u00a0\u200f😀\ud835',
  ...[
    'sin',
    'tan',
    'ln',
    'pow(',
    '×10^',
    '1,500',
    '1e308',
    '1e-320',
    'constructor',
    '__proto__',
    '</script>',
  ],
];

export const randomText = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 5, arbitrary: fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS) }) },
);

/** Fully bracketed expression text over `leaves`. */
export function createExpressionText(
  leaves: string[],
  functionNames: readonly string[] = FUNCTION_NAMES,
) {
  return fc.letrec<{ expression: string }>(tie => ({
    expression: fc.oneof(
      { maxDepth: 4, depthSize: 'large' },
      { weight: 3, arbitrary: fc.constantFrom(...leaves) },
      {
        weight: 5,
        arbitrary: fc
          .tuple(tie('expression'), fc.constantFrom(...'+-**//^'), tie('expression'))
          .map(parts => `(${parts.join(' ')})`),
      },
      {
        weight: 2,
        arbitrary: fc
          .tuple(fc.constantFrom(...functionNames), tie('expression'))
          .map(([name, argument]) => `${name}(${argument})`),
      },
      { weight: 1, arbitrary: tie('expression').map(operand => `(-${operand})`) },
    ),
  })).expression;
}
