const LOWERCASE_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω';
const LOWERCASE_NAMES = (
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu ' +
  'nu xi omicron pi rho sigma tau upsilon phi chi psi omega'
).split(' ');

const LETTERS = Array.from(LOWERCASE_LETTERS + LOWERCASE_LETTERS.toUpperCase());
const NAMES = LOWERCASE_NAMES.concat(
  LOWERCASE_NAMES.map(name => name[0].toUpperCase() + name.slice(1)),
);

/** `theta` → `θ`, `Omega` → `Ω`. */
export function findGreekCharacter(name: string): string | undefined {
  return LETTERS[NAMES.indexOf(name)];
}

/** `θ` → `theta`, `Ω` → `Omega`. */
export function findGreekName(letter: string): string | undefined {
  return NAMES[LETTERS.indexOf(letter)];
}
