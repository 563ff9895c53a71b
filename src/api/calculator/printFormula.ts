import { type Formula, getConstant } from '../catalog';
import { getEquation, printEquationSpeech, printEquationText } from '../expression';
import { formatInlineName } from './formatInlineName';

/** For a screen reader: "net force equals mass times acceleration". */
export function printFormulaSpeech(formula: Formula): string {
  const getSymbolName = (symbol: string): string => {
    const variable = formula.variables.find(candidate => candidate.symbol === symbol);
    return formatInlineName(variable?.meaning ?? getConstant(symbol).name);
  };
  return printEquationSpeech(getEquation(formula.expression), { getSymbolName });
}

/** Plain Unicode on one line: `K = mv²/2`. */
export function printFormulaText(formula: Formula): string {
  return printEquationText(getEquation(formula.expression));
}
