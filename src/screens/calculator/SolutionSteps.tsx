import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInlineName, buildSolutionSteps, type SolutionStep } from '../../api/calculator';
import { getVariable, type Formula, type FormulaVariable } from '../../api/catalog';
import { printSymbolLatex, printSymbolText } from '../../api/expression';
import { Card } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { MathView } from '../../components/math/MathView';
import type { NumberFormat } from '../../api/numbers';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import type { Evaluation } from './evaluateCalculatorForm';
import { describeViolation } from './messages';

function getHeading(
  step: SolutionStep,
  unknown: FormulaVariable,
  format: NumberFormat,
): { text: string; symbol?: string } {
  switch (step.kind) {
    case 'convert-inputs':
      return { text: 'Convert to SI' };
    case 'rearrange':
      return { text: 'Rearrange for', symbol: unknown.symbol };
    case 'list-constants':
      return { text: step.lines.length > 1 ? 'Use the constants' : 'Use the constant' };
    case 'substitute':
      return { text: 'Substitute' };
    case 'solve-numerically':
      return {
        text: 'There is no simple rearrangement, so solve numerically for',
        symbol: unknown.symbol,
      };
    case 'reject-roots':
      return {
        text: `Rejected: ${formatInlineName(unknown.meaning)} can’t be ${describeViolation(step, format)}`,
      };
    case 'convert-result':
      return { text: 'Convert the result' };
  }
}

export function SolutionSteps({
  formula,
  evaluation,
}: {
  formula: Formula;
  evaluation: Evaluation;
}): ReactElement {
  const format = useNumberFormat();
  const { request, result } = evaluation;
  const unknown = getVariable(formula, request.solveFor);
  const steps = buildSolutionSteps(formula, request, result, format).map(step => ({
    ...getHeading(step, unknown, format),
    lines: step.lines,
  }));
  const blocks = steps.map(({ text, symbol, lines }) => ({
    heading: { text, latex: symbol && printSymbolLatex(symbol) },
    latexLines: lines.map(line => line.latex),
  }));
  const paragraphs = steps.map(({ text, symbol, lines }, index) => {
    const heading = symbol ? `${text} ${printSymbolText(symbol)}` : text;
    return [`${index + 1}. ${heading}`, ...lines.map(line => line.text)].join('\n');
  });
  const isHidden = steps.length === 0;

  // The math page stays mounted without steps, because loading it takes longer than a keystroke.
  return (
    <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
      {!isHidden && <SectionHeader title="Working" />}
      <Card>
        <MathView blocks={blocks} text={paragraphs.join('\n\n')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
