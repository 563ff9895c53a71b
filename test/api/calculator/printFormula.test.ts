import { getFormula } from '../../../src/api/catalog';
import { printFormulaSpeech, printFormulaText } from '../../../src/api/calculator';

test('speech names each variable by its meaning', () => {
  expect(printFormulaSpeech(getFormula('newtons-second-law'))).toBe(
    'net force equals mass times acceleration',
  );
});

test('speech names a constant', () => {
  expect(printFormulaSpeech(getFormula('quantisation-of-charge'))).toContain('elementary charge');
});

test('text is plain Unicode', () => {
  expect(printFormulaText(getFormula('newtons-law-of-gravitation'))).toBe('F = Gm₁m₂/r²');
});
