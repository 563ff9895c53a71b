import type { FormulaVariable } from '../../api/catalog';

// Matches an abbreviation ("RMS", "U-value"), a possessive ("Young's") or another proper name.
const CAPITALIZED_PREFIX =
  /^([A-Z][A-Z-]|\w+['’]s |(Fermi|Hall|Hubble|Lorentz|Mach|Reynolds|Schwarzschild) )/;

/** Returns the variable's meaning as it is written inside a sentence. */
export function getInlineMeaning({ meaning }: FormulaVariable): string {
  return CAPITALIZED_PREFIX.test(meaning) ? meaning : meaning[0].toLowerCase() + meaning.slice(1);
}
