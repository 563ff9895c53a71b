import type { DecimalSeparator } from './types';

/**
 * Which names are symbols:
 * - `typed`: one letter or Greek name, with optional digits or a subscript;
 * - `catalog`: any identifier. Names are case-sensitive and numbers are plain literals;
 * - `none`: a number field, where `e` only marks an exponent;
 * - a list: only those typed names, in either case.
 */
export type AllowedSymbols = 'typed' | 'catalog' | 'none' | readonly string[];

export interface ParseOptions {
  /** The device's separator, which decides whether `1,500` is ambiguous. Default: `.`. */
  decimalSeparator?: DecimalSeparator;
  /** Default: `typed`. */
  symbols?: AllowedSymbols;
  /** Skips a leading `y =` or `f(x) =`. Default: false. */
  allowsDefinition?: boolean;
}
