/**
 * Collects several occurrences of the unknown into a polynomial of degree at most 2 in a power of a
 * kernel, which is the unknown or a repeated subexpression: (s/r)^12 − (s/r)^6 has the kernel s/r.
 */
import type { Expression } from '../../expression';
import { estimateExpression } from '../estimate/estimateExpression';
import { readTerm, writeTerm } from '../terms/convertTerm';
import { addTerms, expandTerm } from '../terms/sums';
import {
  type Base,
  createTerm,
  type Factor,
  filterFactors,
  getExponent,
  getGreatestCommonDivisor,
  multiplyTerms,
  negateTerm,
  raiseTerm,
  type Term,
} from '../terms/term';
import {
  containsSymbol,
  createNumber,
  createSymbol,
  listNodes,
  listOperands,
  replaceNodes,
  replaceSymbols,
  serializeExpression,
} from '../tree';
import { createPowerStep } from './isolate';
import type { Step } from './types';

const KERNEL_SYMBOL = '#kernel';
/** The normal form can grow exponentially, so a larger expression is solved numerically. */
const MAX_NODE_COUNT = 64;

interface KernelForm {
  expression: Expression;
  kernel: Expression;
  /** The normal form of `expression`, with `KERNEL_SYMBOL` for `kernel`. */
  term: Term;
}

function containsKernel(base: Base): boolean {
  return base.key.includes(KERNEL_SYMBOL);
}

function isKernelSquareRoot({ base }: Factor): boolean {
  return base.kind === 'radical' && base.index === 2 && containsKernel(base);
}

function writeWithKernel(term: Term, kernel: Expression): Expression {
  return replaceSymbols(writeTerm(term), new Map([[KERNEL_SYMBOL, kernel]]));
}

function createExtraneousRootTest({ expression, kernel, term }: KernelForm): Step['isExtraneous'] {
  const writePart = (predicate: (factor: Factor) => boolean): Expression =>
    writeWithKernel(filterFactors(term, predicate), kernel);
  const reduced = writePart(() => true);
  const numerator = writePart(factor => factor.exponent > 0);
  const signedPart = writePart(factor => !isKernelSquareRoot(factor));
  const isSquared = term.factors.some(isKernelSquareRoot);
  return (rootScope, target) => {
    const evaluatePart = (part: Expression): number => estimateExpression(part, rootScope).value;
    if (isSquared && Math.sign(evaluatePart(signedPart)) * target.value < 0) return true;
    if (!Number.isNaN(evaluatePart(expression))) return false;
    // A large target puts a true root within rounding of a pole, where the numerator is not 0.
    const isPole = Number.isNaN(evaluatePart(reduced)) && evaluatePart(numerator) !== 0;
    return !isPole || target.value === 0;
  };
}

/** (x − a)²/(x + a)² is the square of a simpler quotient, so its root is taken first. */
function factorCommonPower({ expression, kernel, term }: KernelForm): Step[] | undefined {
  const factors = term.factors.filter(({ base }) => containsKernel(base));
  const power = factors.map(factor => factor.exponent).reduce(getGreatestCommonDivisor, 0);
  if (factors.length < 2 || power < 2) return undefined;
  const rootFactors = factors.map(({ base, exponent }) => ({ base, exponent: exponent / power }));
  const root = writeWithKernel(createTerm(1, 1, rootFactors), kernel);
  const powerStep = createPowerStep(root, createNumber(power));
  const knownFactor = writeTerm(filterFactors(term, ({ base }) => !containsKernel(base)));
  return [
    { kind: 'factor', expression, inner: powerStep.expression, operands: { a: knownFactor } },
    powerStep,
  ];
}

/** The summands of the numerator of `term` by degree, if it is a polynomial in the kernel. */
function groupByDegree(term: Term): Map<number, Term[]> | undefined {
  const numerator = filterFactors(term, factor => factor.exponent > 0);
  const summandsByDegree = new Map<number, Term[]>();
  for (const monomial of expandTerm(numerator, containsKernel)) {
    const summand = filterFactors(monomial, ({ base }) => base.key !== KERNEL_SYMBOL);
    if (summand.factors.some(({ base }) => containsKernel(base))) return undefined;
    const degree = getExponent(monomial, KERNEL_SYMBOL);
    summandsByDegree.set(degree, [...(summandsByDegree.get(degree) ?? []), summand]);
  }
  return summandsByDegree;
}

/** The discriminant is q²d. Cancelling its terms symbolically keeps close roots apart. */
function createQuadraticOperands(a: Term, b: Term, c: Term): Step['operands'] {
  const discriminant = addTerms([raiseTerm(b, 2), [createTerm(-4), a, c].reduce(multiplyTerms)]);
  const squaredFactors = discriminant.factors
    .filter(factor => factor.exponent >= 2)
    .map(({ base, exponent }) => ({ base, exponent: Math.floor(exponent / 2) }));
  const squareFactorRoot = createTerm(1, 1, squaredFactors);
  const reducedDiscriminant = multiplyTerms(discriminant, raiseTerm(squareFactorRoot, -2));
  return {
    a: writeTerm(a),
    b: writeTerm(b),
    c: writeTerm(c),
    d: writeTerm(reducedDiscriminant),
    q: writeTerm(squareFactorRoot),
  };
}

function collectPolynomial(form: KernelForm, target: Expression): Step[] | undefined {
  const sidePower = form.term.factors.some(isKernelSquareRoot) ? 2 : 1;
  const [left, right] = [form.term, readTerm(target)].map(side => raiseTerm(side, sidePower));
  const summandsByDegree = groupByDegree(addTerms([left, negateTerm(right)]));
  const degrees = Array.from(summandsByDegree?.keys() ?? []);
  // If the kernel cancels out, the numeric search tells an identity from a contradiction.
  if (!summandsByDegree || degrees.every(degree => degree === 0)) return undefined;

  const minDegree = Math.min(...degrees);
  const power = degrees.map(degree => degree - minDegree).reduce(getGreatestCommonDivisor) || 1;
  if (Math.max(...degrees) > minDegree + 2 * power) return undefined;

  const [c, b, a] = [0, 1, 2].map(degree =>
    addTerms(summandsByDegree.get(minDegree + degree * power) ?? []),
  );
  const powerSteps = power > 1 ? [createPowerStep(form.kernel, createNumber(power))] : [];
  const polynomialStep: Step = {
    kind: 'polynomial',
    expression: form.expression,
    inner: powerSteps[0]?.expression ?? form.kernel,
    operands: createQuadraticOperands(a, b, c),
    hasZeroRoot: minDegree > 0,
  };
  return [polynomialStep, ...powerSteps];
}

function findUnknownOperand(expression: Expression, unknown: string): Expression | undefined {
  return listOperands(expression).find(operand => containsSymbol(operand, unknown));
}

/** The steps that reduce `expression = target` to an equation for the outermost usable kernel. */
export function collectUnknown(
  expression: Expression,
  target: Expression,
  unknown: string,
): Step[] | undefined {
  if (listNodes(expression).length > MAX_NODE_COUNT) return undefined;
  let kernel = findUnknownOperand(expression, unknown);
  for (; kernel; kernel = findUnknownOperand(kernel, unknown)) {
    const kernelKey = serializeExpression(kernel);
    const substituted = replaceNodes(expression, node =>
      serializeExpression(node) === kernelKey ? createSymbol(KERNEL_SYMBOL) : undefined,
    );
    if (containsSymbol(substituted, unknown)) continue;

    const form = { expression, kernel, term: readTerm(substituted) };
    const [first, ...rest] = factorCommonPower(form) ?? collectPolynomial(form, target) ?? [];
    if (first) return [{ ...first, isExtraneous: createExtraneousRootTest(form) }, ...rest];
  }
  return undefined;
}
