import { compareEstimate, type Estimate } from '../estimate/arithmetic';
import { estimateExpression, type Scope } from '../estimate/estimateExpression';
import { createBinary, createNumber } from '../tree';
import type { FailureStatus } from '../types';
import { getTemplate } from './templates';
import type { Branch, Step, StepKind } from './types';

/** `limit` is the end of the operation's range that the target is beyond. */
type Inversion = Branch[] | { status: FailureStatus; limit?: number };

interface InversionContext {
  step: Step;
  target: Estimate;
  /** Resolves `t` and the names of the step's operands. */
  templateScope: Scope;
  /** Resolves the known symbols of the equation. */
  scope: Scope;
}

type Inverter = (context: InversionContext) => Inversion;

function listSignedBranches(template: string): Branch[] {
  return [1, -1].map(sign => ({ template, sign }));
}

function invertWith(template: string): Inverter {
  return () => [{ template }];
}

function restrictTarget(min: number, max: number, invert: Inverter): Inverter {
  return context => {
    if (compareEstimate(context.target, min) < 0) return { status: 'no-solution', limit: min };
    if (compareEstimate(context.target, max) > 0) return { status: 'no-solution', limit: max };
    return invert(context);
  };
}

/** For an operation that gives `constant` whatever the unknown is, so its inverse divides by 0. */
function invertConstant(target: Estimate, constant: number): Inversion {
  return { status: compareEstimate(target, constant) === 0 ? 'indeterminate' : 'undefined' };
}

function hasUnitMagnitude(target: Estimate): boolean {
  return compareEstimate(target, 1) === 0 || compareEstimate(target, -1) === 0;
}

function invertDivisor({ target, templateScope }: InversionContext): Inversion {
  if (templateScope('a').value !== 0) return [{ template: 'a/t' }];
  return { status: target.value === 0 ? 'indeterminate' : 'no-solution' };
}

function invertBase({ step, target, templateScope, scope }: InversionContext): Inversion {
  if (templateScope('a').value === 0) return invertConstant(target, 1);
  if (target.value === 0) return [{ template: 't^(1/a)' }];
  // (-1)^a is 1 for an even power, -1 for an odd one, and NaN if the base cannot be negative.
  const parity = estimateExpression(createBinary(createNumber(-1), '^', step.operands.a), scope);
  if (target.value > 0) {
    return parity.value > 0 ? listSignedBranches('s*t^(1/a)') : [{ template: 't^(1/a)' }];
  }
  return parity.value < 0
    ? [{ template: 't^(1/a)', stableTemplate: '-(-t)^(1/a)' }]
    : { status: 'no-solution', limit: 0 };
}

/** A negative base is real only at integer exponents, whose parity sets the sign. */
function invertNegativeBase({ target, templateScope }: InversionContext): Inversion {
  const template = 'ln(abs(t))/ln(-a)';
  const exponent = estimateExpression(getTemplate(template), templateScope);
  const integer = Math.round(exponent.value);
  const isRoot = compareEstimate(exponent, integer) === 0 && (-1) ** integer * target.value > 0;
  return isRoot ? [{ template }] : { status: 'no-solution' };
}

function invertExponent(context: InversionContext): Inversion {
  const { target, templateScope } = context;
  const base = templateScope('a');
  if (base.value < 0) return invertNegativeBase(context);
  if (base.value === 0) return invertConstant(target, 0);
  if (compareEstimate(base, 1) === 0) return invertConstant(target, 1);
  return target.value > 0 ? [{ template: 'ln(t)/ln(a)' }] : { status: 'no-solution', limit: 0 };
}

/** Solves a·x² + b·x + c = 0, whose discriminant is q²d. */
function solveQuadratic({ templateScope }: InversionContext): Inversion {
  const [a, b, c] = ['a', 'b', 'c'].map(name => templateScope(name).value);
  if (a === 0 && b !== 0) return [{ template: '-c/b' }];
  if (a === 0) return { status: c === 0 ? 'indeterminate' : 'undefined' };
  const [d, q] = ['d', 'q'].map(name => templateScope(name).value);
  if (q === 0) return [{ template: '-b/(2*a)' }];
  if (d < 0) return { status: 'no-solution' };
  return [1, -1].map(sign => ({
    template: '(-b + s*q*sqrt(d))/(2*a)',
    // The numerator cancels when s·q has the sign of b; the product of the roots avoids that.
    stableTemplate:
      sign * Math.sign(q) === Math.sign(b) && d > 0 ? '2*c/(-b - s*q*sqrt(d))' : undefined,
    sign,
  }));
}

function invertPolynomial(context: InversionContext): Inversion {
  const inversion = solveQuadratic(context);
  if (!context.step.hasZeroRoot) return inversion;
  if (Array.isArray(inversion)) return [...inversion, { template: '0' }];
  return inversion.status === 'indeterminate' ? inversion : [{ template: '0' }];
}

/** A branch with a `periodIndex` stands for one root in every period. */
export const INVERTERS: Record<StepKind, Inverter> = {
  negation: invertWith('-t'),
  summand: invertWith('t - a'),
  minuend: invertWith('t + a'),
  subtrahend: invertWith('a - t'),
  factor: ({ target, templateScope }) =>
    templateScope('a').value === 0 ? invertConstant(target, 0) : [{ template: 't/a' }],
  dividend: invertWith('t*a'),
  divisor: invertDivisor,
  base: invertBase,
  exponent: invertExponent,
  polynomial: invertPolynomial,
  sqrt: restrictTarget(0, Infinity, invertWith('t^2')),
  abs: restrictTarget(0, Infinity, () => listSignedBranches('s*t')),
  exp: ({ target }) =>
    target.value > 0 ? [{ template: 'ln(t)' }] : { status: 'no-solution', limit: 0 },
  ln: invertWith('exp(t)'),
  log: invertWith('10^t'),
  sin: restrictTarget(-1, 1, ({ target }) => [
    { template: 'asin(t) + 2*pi*k', periodIndex: 0 },
    ...(hasUnitMagnitude(target) ? [] : [{ template: 'pi - asin(t) + 2*pi*k', periodIndex: 0 }]),
  ]),
  cos: restrictTarget(-1, 1, ({ target }) =>
    listSignedBranches('2*pi*k + s*acos(t)')
      .slice(0, hasUnitMagnitude(target) ? 1 : 2)
      .map(branch => ({ ...branch, periodIndex: 0 })),
  ),
  tan: () => [{ template: 'atan(t) + pi*k', periodIndex: 0 }],
  asin: restrictTarget(-Math.PI / 2, Math.PI / 2, invertWith('sin(t)')),
  acos: restrictTarget(0, Math.PI, invertWith('cos(t)')),
  atan: restrictTarget(-Math.PI / 2, Math.PI / 2, invertWith('tan(t)')),
};
