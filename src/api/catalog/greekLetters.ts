import letterRecords from './data/greek-letters.json';

export interface GreekLetter {
  /** The name in lower case, such as "lambda". */
  id: string;
  upper: string;
  lower: string;
  name: string;
  /** `lowerUses`, then `upperUses`. Empty for omicron, which looks like the Latin o. */
  uses: readonly string[];
  /** Empty where physics does not use the capital, because it looks like a Latin letter. */
  upperUses: readonly string[];
  lowerUses: readonly string[];
}

const letters: readonly GreekLetter[] = letterRecords.map(record => ({
  ...record,
  id: record.name.toLowerCase(),
  uses: [...record.lowerUses, ...record.upperUses],
}));

export function listGreekLetters(): readonly GreekLetter[] {
  return letters;
}

export function findGreekLetter(letterId: string): GreekLetter | undefined {
  return letters.find(letter => letter.id === letterId);
}
