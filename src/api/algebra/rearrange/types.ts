import type { Equation, Expression, SymbolValues } from '../../expression';
import type { Sum, Term } from '../terms/term';

/** What is known about an equation beyond its text. It decides between equivalent forms. */
export interface DisplayHints {
  equation: Equation;
  /** A difference in a denominator is written so that it is positive at these values. */
  typicalValues: SymbolValues;
}

export interface LayoutContext extends Pick<DisplayHints, 'typicalValues'> {
  /** The symbols whose current value is negative, for which √(x²) is −x. */
  negativeSymbols: readonly string[];
  /** The symbols of `equation` in order of appearance. */
  symbolOrder: readonly string[];
  /** The symbols of each product of `equation`. */
  writtenProducts: readonly string[][];
  /** Every subexpression of `equation`, serialised. */
  writtenKeys: ReadonlySet<string>;
  /** True for a sum that stays as it is written. */
  isAtom?: (node: Expression) => boolean;
  /** Caches each sum's layout, which every candidate form around it would otherwise repeat. */
  sumLayouts: Map<readonly Term[], Expression>;
  /** Gives the negative of each sum one identity, so that `sumLayouts` finds it. */
  negatedSums: Map<Sum, Sum>;
  /** Caches each simplified root and call by its serialisation, since branches share them. */
  functionTerms: Map<string, Term>;
}
