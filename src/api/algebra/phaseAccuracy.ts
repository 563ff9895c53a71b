import type { Expression, SymbolValues } from '../expression';
import { createExact, createInput, type Estimate } from './estimate/arithmetic';
import { estimateExpression } from './estimate/estimateExpression';
import { findPhase } from './periodicity';
import { listNodes } from './tree';

/** In radians. A phase computed from rounded inputs reaches it at about 1e9. */
const MAX_PHASE_ERROR = 1e-6;

/**
 * True if rounding leaves an argument of sin, cos or tan too uncertain for a result, as it does for
 * ωt with ω = 3e15 and t = 10. A symbol without an entry in `values` is an unknown and counts as 0,
 * because the roots nearest 0 are the ones listed.
 */
export function hasInaccuratePhase(expression: Expression, values: SymbolValues = {}): boolean {
  const estimateSymbol = (symbol: string): Estimate =>
    typeof values[symbol] === 'number' ? createInput(values[symbol]) : createExact(0);
  return listNodes(expression)
    .flatMap(node => findPhase(node) ?? [])
    .map(phase => estimateExpression(phase, estimateSymbol))
    .some(({ low, error }) => Math.abs(low) + error > MAX_PHASE_ERROR);
}
