import { listGreekLetters } from '../catalog';

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
const COMBINING_MARK = /[\u0300-\u036f]/g;

const ASCII_BY_SIGN = new Map([
  ['ħ', 'hbar'],
  ['ƛ', 'lambdabar'],
  ['∆', 'Delta'],
  ['∞', 'inf'],
  ['☉', 'sun'],
  ['⊕', 'earth'],
  ['√', 'sqrt'],
  ['°', 'deg'],
  ['×', '*'],
  ['·', '*'],
  ['÷', '/'],
  ['⁄', '/'],
  ['−', '-'],
  ['‘', "'"],
  ['’', "'"],
  ['ʼ', "'"],
  ['′', "'"],
]);

function spellCharacter(character: string): string {
  for (const letter of listGreekLetters()) {
    if (character === letter.lower) return letter.id;
    if (character === letter.upper) return letter.name;
  }
  return ASCII_BY_SIGN.get(character) ?? character;
}

function transliterateCharacter(character: string): string {
  return character
    .normalize('NFKD')
    .replace(COMBINING_MARK, '')
    .replace(NON_ASCII_CHARACTER, spellCharacter);
}

/** Spells `text` as it is typed on an ASCII keyboard: "ε₀" is "epsilon0" and "mc²" is "mc2". */
export function transliterateText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, transliterateCharacter);
}
