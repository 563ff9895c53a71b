import elementRecords from './data/elements.json';
import type { ElementCategory } from './elementCategories';
import { requireRecord } from './requireRecord';

/** A null property has no measured value, unless its comment gives another meaning. */
export interface ChemicalElement {
  atomicNumber: number;
  symbol: string;
  name: string;
  /** In u. */
  atomicMass: number;
  /** `atomicMass` with the source's digits, trailing zeros included, such as "1.0080". */
  atomicMassDigits: string;
  /** True where `atomicMass` is the mass number of a long-lived isotope, printed as "[97]". */
  isMassNumber: boolean;
  /** Null for the f-block, La–Yb and Ac–No. Lu and Lr are in group 3. */
  group: number | null;
  period: number;
  /** Predicted from atomic number 109 on. */
  category: ElementCategory;
  /** Such as "[Ar] 3d6 4s2". Predicted from atomic number 103 on. */
  electronConfig: string;
  /** On the Pauling scale. */
  electronegativity: number | null;
  /** In g/cm³: at 0 °C and 1 atm for a gas, and otherwise near room temperature. */
  density: number | null;
  /** At 1 atm, as is `boilK`. Also null for He, C and As, which do not melt at that pressure. */
  meltK: number | null;
  boilK: number | null;
  /** Set where the element sublimes at `boilK`. */
  isSublimationPoint?: boolean;
  keywords?: readonly string[];
}

type ElementRecord = Omit<ChemicalElement, 'atomicMass'>;

const elements: readonly ChemicalElement[] = (elementRecords as ElementRecord[]).map(record => ({
  ...record,
  atomicMass: Number(record.atomicMassDigits),
}));

/** Returns the elements in order of atomic number. */
export function listElements(): readonly ChemicalElement[] {
  return elements;
}

/** Looks up a case-sensitive symbol, such as "Fe". */
export function findElement(symbol: string): ChemicalElement | undefined {
  return elements.find(element => element.symbol === symbol);
}

export function getElement(symbol: string): ChemicalElement {
  return requireRecord(findElement(symbol), 'symbol', symbol);
}
