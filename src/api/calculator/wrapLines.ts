import { OPERATOR_WIDTH } from './expressionWidth';
import type { MathLine } from './types';

/** In digit widths, about 260 points at the font size of the working. */
export const MAX_LINE_WIDTH = 32;
/** The page shrinks a line with such a segment to about 13 points on a 320-point screen. */
export const MAX_SEGMENT_WIDTH = 35;
/** The indent and the operator that start a continuation line. */
export const INDENT_WIDTH = 2 * OPERATOR_WIDTH;

const OPERATORS = {
  '=': { latex: '=', text: '=' },
  '<': { latex: '<', text: '<' },
  '>': { latex: '>', text: '>' },
  '+': { latex: '+', text: '+' },
  '-': { latex: '-', text: '−' },
  '±': { latex: '\\pm', text: '±' },
  '*': { latex: '\\times', text: '×' },
};

export type Operator = keyof typeof OPERATORS;

/** An unbreakable part of a line. The `operator` of the first part is not printed. */
export interface LineSegment {
  operator: Operator;
  line: MathLine;
  width: number;
  /** Starts a line even if it would fit on the previous one. */
  startsLine?: boolean;
}

/** For a `line` without a fraction, which is as wide as its text. */
export function createSegment(operator: Operator, line: MathLine): LineSegment {
  return { operator, line, width: line.text.length };
}

/** Joins `segments` into lines that fit a phone, as far as the segments themselves do. */
export function wrapSegments([first, ...rest]: readonly LineSegment[]): MathLine[] {
  const lines = [first.line];
  let lineWidth = first.width;
  for (const { operator, line, width, startsLine } of rest) {
    const latex = `${OPERATORS[operator].latex} ${line.latex}`;
    const text = `${OPERATORS[operator].text} ${line.text}`;
    const overflows = lineWidth + OPERATOR_WIDTH + width > MAX_LINE_WIDTH;
    const canBreak = operator === '*' || lineWidth > 2 * INDENT_WIDTH;
    if (startsLine || (overflows && canBreak)) {
      lines.push({ latex: `\\quad {} ${latex}`, text });
      lineWidth = INDENT_WIDTH + width;
    } else {
      const last = lines[lines.length - 1];
      lines[lines.length - 1] = { latex: `${last.latex} ${latex}`, text: `${last.text} ${text}` };
      lineWidth += OPERATOR_WIDTH + width;
    }
  }
  return lines;
}
