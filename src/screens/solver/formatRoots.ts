import { formatSymbol } from '../../api/expression';
import { formatFullNumber, formatNumber, type NumberFormat } from '../../api/numbers';
import type { Root } from '../../api/solver';
import type { ResultValue } from '../../components/math/resultValues';

function describeMultiplicity(multiplicity: number): string | undefined {
  if (multiplicity === 1) return undefined;
  if (multiplicity === 2) return 'double root';
  return multiplicity === 3 ? 'triple root' : `repeated ${multiplicity} times`;
}

/** A root with an imaginary part prints as its conjugate pair, `a ± bi`. */
export function createRootValue(
  unknown: string,
  { real, imaginary, multiplicity }: Root,
  format: NumberFormat,
): ResultValue {
  const printRoot = (printPart: (part: number) => string): string =>
    imaginary === 0 ? printPart(real) : `${printPart(real)} ± ${printPart(Math.abs(imaginary))}i`;
  const fullText = printRoot(part => formatFullNumber(part, format.decimalSeparator));
  return {
    symbol: formatSymbol(unknown),
    text: printRoot(part => formatNumber(part, format)),
    fullText,
    clipboardText: fullText,
    remark: describeMultiplicity(multiplicity),
  };
}

/** "1 real root, 2 complex roots". A repeated root counts once. */
export function describeRootCounts(roots: readonly Root[]): string {
  const realCount = roots.filter(root => root.imaginary === 0).length;
  return Object.entries({ real: realCount, complex: roots.length - realCount })
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => `${count} ${kind} ${count === 1 ? 'root' : 'roots'}`)
    .join(', ');
}
