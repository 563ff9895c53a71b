import fc from 'fast-check';
// The single-file build loads much faster under Jest than the package's entry point.
import { complex } from 'mathjs/lib/browser/math.js';
import { listNodes } from '../../../src/api/algebra';
import { evaluateExpression, listSymbols, parseEquation } from '../../../src/api/expression';
import { solveEquation, solveSystem } from '../../../src/api/solver';
import { createExpressionText, randomText } from '../expression/arbitraries';

const TOLERANCE = 1e-9;
const CONSTANTS = ['0', '1', '2', '3', '0.5', '1.6e-19', '3e8', 'pi', 'sqrt(2)'];
const COMPLEX_METHODS = { '+': 'add', '-': 'sub', '*': 'mul', '/': 'div', '^': 'pow' };

function createEquationText(unknowns: string[], functionNames?: string[]) {
  const side = createExpressionText([...unknowns, ...CONSTANTS], functionNames);
  return fc.tuple(side, side).map(sides => sides.join(' = '));
}

function evaluateAt(node, unknown, point) {
  if (point.im === 0 || listSymbols(node).length === 0) {
    return complex(evaluateExpression(node, { [unknown]: point.re }), 0);
  }
  if (node.type === 'symbol') return point;
  if (node.type === 'negation') return evaluateAt(node.operand, unknown, point).neg();
  const [left, right] = [node.left, node.right].map(side => evaluateAt(side, unknown, point));
  return left[COMPLEX_METHODS[node.operator]](right);
}

/** True if a divisor changes by half of its size within `TOLERANCE` of `point`. */
function isBesidePole(residual, unknown, point) {
  return listNodes(residual)
    .filter(node => node.operator === '/')
    .some(({ right }) => {
      const divisor = evaluateAt(right, unknown, point);
      const change = evaluateAt(right, unknown, point.mul(1 + TOLERANCE)).sub(divisor);
      return change.abs() > divisor.abs() / 2;
    });
}

/** The residual must be small beside the equation's terms, or beside its change near the root. */
function isSatisfiedBy({ left, right }, unknown, root) {
  const residual = { type: 'binary', operator: '-', left, right };
  const point = complex(root.real, root.imaginary);
  const magnitudes = listNodes(residual).map(node => evaluateAt(node, unknown, point).abs());
  // Doubles cannot check a root at which a term overflows, or beside a domain edge or a pole.
  if (!magnitudes.every(Number.isFinite) || isBesidePole(residual, unknown, point)) return true;
  const value = evaluateAt(residual, unknown, point);
  const changes = [1 - TOLERANCE, 1 + TOLERANCE].map(factor =>
    evaluateAt(residual, unknown, point.mul(factor)).sub(value).abs(),
  );
  return [TOLERANCE * Math.max(...magnitudes), ...changes].some(limit => value.abs() <= limit);
}

export function hasValidRoots(input: string) {
  const result = solveEquation(input);
  if (result.status !== 'solved') return true;
  const { equation } = parseEquation(input);
  return result.roots.every(
    root =>
      Object.values(root).every(Number.isFinite) && isSatisfiedBy(equation, result.unknown, root),
  );
}

export function hasValidValues(inputs: string[]) {
  const { values } = solveSystem(inputs);
  if (!values) return true;
  const equations = inputs.flatMap(input => parseEquation(input).equation ?? []);
  const isSatisfied = ({ left, right }) => {
    const nodes = [left, right].flatMap(listNodes);
    const scale = Math.max(...nodes.map(node => Math.abs(evaluateExpression(node, values))));
    const difference = evaluateExpression(left, values) - evaluateExpression(right, values);
    return !Number.isFinite(scale) || Math.abs(difference) <= TOLERANCE * scale;
  };
  return Object.values(values).every(Number.isFinite) && equations.every(isSatisfied);
}

export const EQUATION_ARBITRARIES = {
  'random text': randomText,
  'grammar-built equations': createEquationText(Array(6).fill('x')),
  'mostly rational equations': createEquationText(Array(3).fill(['x', '(x^2 + x + 2)']).flat(), [
    '',
  ]),
};

export const SYSTEM_ARBITRARIES = {
  'random text': fc.array(randomText, { maxLength: 5 }),
  'grammar-built equations': fc.array(
    fc
      .tuple(createExpressionText(CONSTANTS), createEquationText(['x', 'y']))
      .map(([coefficient, equation]) => `${coefficient} * x + y + ${equation}`),
    { minLength: 2, maxLength: 2 },
  ),
  'linear equations': fc.array(
    fc
      .array(createExpressionText(CONSTANTS), { minLength: 3, maxLength: 3 })
      .map(([a, b, c]) => `${a} * x + ${b} * y = ${c}`),
    { minLength: 2, maxLength: 2 },
  ),
};
