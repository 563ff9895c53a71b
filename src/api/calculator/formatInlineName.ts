// Matches an abbreviation ("RMS", "U-value"), a possessive ("Young's") or another proper name.
const CAPITALIZED_PREFIX =
  /^([A-Z][A-Z-]|\w+['’]s |(Fermi|Hall|Hubble|Lorentz|Mach|Reynolds|Schwarzschild) )/;

/** Returns a variable's meaning or a constant's name as it is written inside a sentence. */
export function formatInlineName(name: string): string {
  return CAPITALIZED_PREFIX.test(name) ? name : name[0].toLowerCase() + name.slice(1);
}
