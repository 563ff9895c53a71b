const SUPERSCRIPT_BASES = '0123456789−-+';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁻⁺';
const SUBSCRIPT_BASES = '0123456789aehijklmnoprstuvx';
export const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ';

/** Regular expression source for a signed integer in superscript characters. */
export const SUPERSCRIPT_INTEGER = '[⁺⁻]?[⁰¹²³⁴-⁹]+';

function translateCharacters(text: string, source: string, target: string): string {
  return Array.from(text, character => target[source.indexOf(character)] ?? character).join('');
}

/** `-11` → `⁻¹¹`. Characters other than digits and signs are unchanged. */
export function formatSuperscript(text: string): string {
  return translateCharacters(text, SUPERSCRIPT_BASES, SUPERSCRIPTS);
}

export function normalizeSuperscript(text: string): string {
  return translateCharacters(text, SUPERSCRIPTS, SUPERSCRIPT_BASES).replace('−', '-');
}

/** `max` → `ₘₐₓ`, or undefined if Unicode has no subscript form for one of the characters. */
export function findSubscriptForm(text: string): string | undefined {
  return Array.from(text).every(character => SUBSCRIPT_BASES.includes(character))
    ? translateCharacters(text, SUBSCRIPT_BASES, SUBSCRIPTS)
    : undefined;
}

export function normalizeSubscript(text: string): string {
  return translateCharacters(text, SUBSCRIPTS, SUBSCRIPT_BASES);
}
