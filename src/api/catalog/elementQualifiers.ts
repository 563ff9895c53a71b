import type { ChemicalElement } from './elements';

export const ICE_POINT_K = 273.15;

const LAWRENCIUM_ATOMIC_NUMBER = 103;
const MEITNERIUM_ATOMIC_NUMBER = 109;
const PREDICTED_ELECTRONEGATIVITY_SYMBOLS = ['At', 'Fr'];
const ALLOTROPES_BY_SYMBOL: Partial<Record<string, string>> = {
  C: 'graphite',
  P: 'white phosphorus',
  As: 'grey arsenic',
  Se: 'grey selenium',
  Sn: 'white tin',
};

interface ElementQualifiers {
  /** At 0 °C and 1 atm. */
  isGas: boolean;
  /** The form that `density`, `meltK` and `boilK` describe, where the source names one. */
  allotrope: string | undefined;
  /** The half-lives are too poorly known to identify the longest-lived isotope. */
  isMassNumberUncertain: boolean;
  isConfigurationPredicted: boolean;
  isCategoryPredicted: boolean;
  isElectronegativityPredicted: boolean;
}

/** The conditions and caveats that apply to the values of `element`. */
export function getElementQualifiers(element: ChemicalElement): ElementQualifiers {
  const { atomicNumber, symbol, boilK } = element;
  return {
    isGas: boilK !== null && boilK < ICE_POINT_K,
    allotrope: ALLOTROPES_BY_SYMBOL[symbol],
    isMassNumberUncertain: atomicNumber >= LAWRENCIUM_ATOMIC_NUMBER,
    isConfigurationPredicted: atomicNumber >= LAWRENCIUM_ATOMIC_NUMBER,
    isCategoryPredicted: atomicNumber >= MEITNERIUM_ATOMIC_NUMBER,
    isElectronegativityPredicted: PREDICTED_ELECTRONEGATIVITY_SYMBOLS.includes(symbol),
  };
}
