import {
  parseEquation,
  printEquationLatex,
  printEquationSpeech,
  printEquationText,
  type DecimalSeparator,
} from '../../api/expression';
import { formatFullNumber } from '../../api/numbers';
import { listEnteredTexts, type SolverForm } from './solverForm';

interface Preview {
  latex: string;
  text: string;
  speech: string;
  hasTrigonometry: boolean;
}

/** Prints the entered equations as they were parsed. Undefined if there is none or one is invalid. */
export function printPreview(
  form: SolverForm,
  deviceSeparator: DecimalSeparator,
): Preview | undefined {
  const { decimalSeparator = deviceSeparator } = form.drafts[form.mode];
  const results = listEnteredTexts(form).map(text => parseEquation(text, { decimalSeparator }));
  if (results.length === 0 || !results.every(result => result.status === 'ok')) return undefined;

  const options = { formatNumber: (value: number) => formatFullNumber(value, deviceSeparator) };
  const printAll = (printEquation: typeof printEquationText, separator: string): string =>
    results.map(({ equation }) => printEquation(equation, options)).join(separator);
  const latex = printAll(printEquationLatex, ' \\\\ ');
  return {
    latex: results.length > 1 ? `\\begin{dcases} ${latex} \\end{dcases}` : latex,
    text: printAll(printEquationText, '\n'),
    speech: `Read as ${printAll(printEquationSpeech, '; ')}`,
    hasTrigonometry: /\\(arc)?(sin|cos|tan)/.test(latex),
  };
}
