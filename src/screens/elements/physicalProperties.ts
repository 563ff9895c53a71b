import { getElementQualifiers, ICE_POINT_K, type ChemicalElement } from '../../api/catalog';
import { removeRoundingResidue, type DecimalSeparator } from '../../api/expression';
import { formatReferenceNumber } from '../../api/numbers';
import { appendUnitLabel } from '../../api/units';
import type { Property } from '../../components/layout/PropertyGrid';

type PropertyValue = Omit<Property, 'label'>;

const NOT_MEASURED: PropertyValue = { text: 'Not measured' };
const NO_MELTING_POINT = 'None at 1 atm';
const CM3_PER_LITRE = 1000;

/** Keeps the decimal count of `kelvin`: 1811 K is 1538 °C, not 1537.85 °C. */
function getCelsiusDigits(kelvin: number): string {
  const decimalCount = String(kelvin).split('.')[1]?.length ?? 0;
  const roundedIcePoint = Math.round(ICE_POINT_K * 10 ** decimalCount) / 10 ** decimalCount;
  return (kelvin - roundedIcePoint).toFixed(decimalCount);
}

function describeQuantity(
  value: number,
  unitId: string,
  separator: DecimalSeparator,
): PropertyValue {
  const digits = formatReferenceNumber(value, separator);
  return { text: appendUnitLabel(digits, unitId), clipboardText: digits };
}

function describeTemperature(kelvin: number | null, separator: DecimalSeparator): PropertyValue {
  if (kelvin === null) return NOT_MEASURED;
  const celsius = formatReferenceNumber(getCelsiusDigits(kelvin), separator);
  return { ...describeQuantity(kelvin, 'K', separator), caption: appendUnitLabel(celsius, 'degC') };
}

function describeMeltingPoint(
  element: ChemicalElement,
  separator: DecimalSeparator,
): PropertyValue {
  if (element.isSublimationPoint)
    return { text: NO_MELTING_POINT, caption: 'Turns straight from solid to gas' };
  if (element.symbol === 'He')
    return { text: NO_MELTING_POINT, caption: 'Freezes only under pressure, even near 0 K' };
  return describeTemperature(element.meltK, separator);
}

function describeDensity(element: ChemicalElement, separator: DecimalSeparator): PropertyValue {
  const { density } = element;
  if (density === null) return NOT_MEASURED;
  if (!getElementQualifiers(element).isGas)
    return { ...describeQuantity(density, 'g/cm3', separator), caption: 'Near room temperature' };
  const gramsPerLitre = removeRoundingResidue(density * CM3_PER_LITRE);
  return { ...describeQuantity(gramsPerLitre, 'g/L', separator), caption: 'Gas at 0 °C and 1 atm' };
}

function describeElectronegativity(
  element: ChemicalElement,
  separator: DecimalSeparator,
): PropertyValue {
  if (element.electronegativity === null) return { text: 'No accepted value' };
  const { isElectronegativityPredicted } = getElementQualifiers(element);
  return {
    ...describeQuantity(element.electronegativity, 'one', separator),
    caption: isElectronegativityPredicted ? 'Pauling scale, predicted' : 'Pauling scale',
  };
}

export function listPhysicalProperties(
  element: ChemicalElement,
  separator: DecimalSeparator,
): Property[] {
  return [
    { label: 'Melting point', ...describeMeltingPoint(element, separator) },
    {
      label: element.isSublimationPoint ? 'Sublimation point' : 'Boiling point',
      ...describeTemperature(element.boilK, separator),
    },
    { label: 'Density', ...describeDensity(element, separator) },
    { label: 'Electronegativity', ...describeElectronegativity(element, separator) },
  ];
}

/** Sentences that state the allotrope and the pressure, where they apply. */
export function listConditionNotes(element: ChemicalElement): string[] {
  const { allotrope } = getElementQualifiers(element);
  const notes: string[] = [];
  if (allotrope) notes.push(`Values are for ${allotrope}.`);
  if (element.meltK !== null || element.boilK !== null) notes.push('Temperatures are at 1 atm.');
  return notes;
}
