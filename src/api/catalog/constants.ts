import constantGroups from './data/constants.json';
import { requireRecord } from './requireRecord';

export interface Constant {
  /** Stored data, and the constant's symbol in a formula's expression. */
  id: string;
  /** Symbol markup: Unicode text with `_{…}` and `^{…}` groups, such as "m_{e}c^{2}". */
  symbol: string;
  latex: string;
  name: string;
  /** The display title of its group. The constants of a group are adjacent in `listConstants`. */
  group: string;
  /** True for the constants that students use, whose groups come first. */
  isCommon: boolean;
  value: number;
  /** `value` with the source's digits, trailing zeros included, such as "6.67430e-11". */
  digits: string;
  /** Set where the value is exact but `digits` is only its nearest double, as for h/2π. */
  isNonTerminating?: boolean;
  /** The standard uncertainty, in the last decimal places of `digits`. Null for an exact value. */
  uncertainty: number | null;
  /** The printed unit, such as "m³/(kg·s²)". Empty for a plain number. */
  unit: string;
  /** The catalogue unit that `value` is in, which need not be a base unit. Null if there is none. */
  unitId: string | null;
  sourceYear: number;
  keywords?: readonly string[];
}

const constants: readonly Constant[] = constantGroups.flatMap(
  ({ constants: records, ...groupFields }) =>
    records.map(record => ({ ...record, ...groupFields, value: Number(record.digits) })),
);
const constantsById = new Map(constants.map(constant => [constant.id, constant]));

export function listConstants(): readonly Constant[] {
  return constants;
}

/** Looks up an id from stored data, which may have left the catalogue. */
export function findConstant(constantId: string): Constant | undefined {
  return constantsById.get(constantId);
}

export function getConstant(constantId: string): Constant {
  return requireRecord(findConstant(constantId), 'constantId', constantId);
}
