import type { Equation, SymbolValues } from '../../expression';

/** What is known about an equation beyond its text. It decides between equivalent forms. */
export interface DisplayHints {
  equation: Equation;
  /** The symbols that can be taken out of a square root. */
  nonNegativeSymbols: readonly string[];
  /** A denominator is written so that it is positive at these values. */
  typicalValues: SymbolValues;
}

export interface LayoutContext extends DisplayHints {
  /** The order of the symbols within a product. */
  symbolOrder: readonly string[];
}
