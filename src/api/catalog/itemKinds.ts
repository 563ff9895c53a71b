export const ITEM_KINDS = [
  'formula',
  'constant',
  'element',
  'body',
  'greek-letter',
  'unit',
] as const;

export type ItemKind = (typeof ITEM_KINDS)[number];

/**
 * Identifies one catalogue record. The id of an element is its symbol ("Fe"), and the id of a
 * Greek letter is its name in lower case ("lambda").
 */
export interface ItemReference {
  kind: ItemKind;
  id: string;
}
