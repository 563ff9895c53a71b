import katex from 'katex';
import { listConstants } from '../../../src/api/catalog';
import { parseNumber } from '../../../src/api/numbers';
import { formatConstantLatex, formatUncertainty } from '../../../src/api/units';

test('each printed uncertainty parses back to the stored uncertainty', () => {
  const mismatches = listConstants().filter(
    constant =>
      constant.uncertainty !== null &&
      parseNumber(formatUncertainty(constant, '.').replace('± ', ''), '.').value !==
        constant.uncertainty,
  );
  expect(mismatches.map(constant => constant.id)).toEqual([]);
});

test('KaTeX accepts the LaTeX of every constant in strict mode', () => {
  for (const constant of listConstants()) {
    expect(() =>
      katex.renderToString(formatConstantLatex(constant, ','), { strict: true }),
    ).not.toThrow();
  }
});
