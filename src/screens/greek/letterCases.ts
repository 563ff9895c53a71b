import type { GreekLetter } from '../../api/catalog';
import type { AccentName } from '../../components/theme/tokens';

export const UNUSED_LETTER_NOTE = 'Not used as a symbol, because it looks like a Latin letter';

export interface LetterCase {
  label: string;
  glyph: string;
  uses: readonly string[];
  isUpright: boolean;
  accent: AccentName;
}

/** Physics typesets Greek capitals upright and lower-case letters in italics. */
export function listLetterCases({ upper, lower, upperUses, lowerUses }: GreekLetter): LetterCase[] {
  return [
    { label: 'Capital', glyph: upper, uses: upperUses, isUpright: true, accent: 'slate' },
    { label: 'Lower case', glyph: lower, uses: lowerUses, isUpright: false, accent: 'cyan' },
  ];
}

/** The accessible name: "Psi. Capital: Time-dependent wave function. Lower case: Wave function…". */
export function describeLetter(letter: GreekLetter, isHighlighted: boolean): string {
  const name = isHighlighted ? `${letter.name}, highlighted` : letter.name;
  if (letter.uses.length === 0) return `${name}. ${UNUSED_LETTER_NOTE}`;
  const meanings = listLetterCases(letter)
    .filter(({ uses }) => uses.length > 0)
    .map(({ label, uses }) => `${label}: ${uses.join(', ')}`);
  return [name, ...meanings].join('. ');
}
