import { type Formula, getConstant } from '../catalog';
import { getEquation, printEquationSpeech, printEquationText } from '../expression';

/** Lowers the capital of sentence case, but not that of an abbreviation such as "RMS speed". */
function lowerFirstWord(phrase: string): string {
  return phrase.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase());
}

/** For a screen reader: "net force equals mass times acceleration". */
export function printFormulaSpeech(formula: Formula): string {
  const getSymbolName = (symbol: string): string => {
    const variable = formula.variables.find(candidate => candidate.symbol === symbol);
    return lowerFirstWord(variable?.meaning ?? getConstant(symbol).name);
  };
  return printEquationSpeech(getEquation(formula.expression), { getSymbolName });
}

/** Plain Unicode on one line: `K = mv²/2`. */
export function printFormulaText(formula: Formula): string {
  return printEquationText(getEquation(formula.expression));
}
