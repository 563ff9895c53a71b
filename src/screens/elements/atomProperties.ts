import { getElementQualifiers, getShellOccupancy, type ChemicalElement } from '../../api/catalog';
import type { DecimalSeparator } from '../../api/expression';
import { formatReferenceNumber, formatSuperscript } from '../../api/numbers';
import type { Property } from '../../components/layout/PropertyGrid';

/** A property that copies exactly the text that it shows. */
function createProperty(label: string, value: string | number, caption?: string): Property {
  return { label, text: String(value), caption, clipboardText: String(value) };
}

function describeAtomicMass(element: ChemicalElement, separator: DecimalSeparator): Property {
  const label = 'Atomic mass';
  const digits = formatReferenceNumber(element.atomicMassDigits, separator);
  return element.isMassNumber
    ? { label, text: `[${digits}]`, caption: 'Mass number', clipboardText: digits }
    : { label, text: `${digits} u`, clipboardText: digits };
}

/** `[Ar] 3d6 4s2` gives `[Ar] 3d⁶ 4s²`. */
function formatElectronConfig(electronConfig: string): string {
  return electronConfig.replace(/\d+(?= |$)/g, formatSuperscript);
}

export function listAtomProperties(
  element: ChemicalElement,
  separator: DecimalSeparator,
): Property[] {
  const { atomicNumber, group, period, electronConfig } = element;
  const caption = getElementQualifiers(element).isConfigurationPredicted ? 'Predicted' : undefined;
  return [
    createProperty('Atomic number', atomicNumber),
    describeAtomicMass(element, separator),
    group === null ? { label: 'Group', text: 'None (f-block)' } : createProperty('Group', group),
    createProperty('Period', period),
    createProperty('Electron configuration', formatElectronConfig(electronConfig), caption),
    createProperty('Electrons per shell', getShellOccupancy(element).join(', '), caption),
  ];
}

/** Explains the brackets around the atomic mass of an element with `isMassNumber`. */
export function explainMassNumber(element: ChemicalElement): string {
  const explanation = `${element.name} has no stable isotope. The brackets hold the mass number of one of its longest-lived isotopes`;
  return getElementQualifiers(element).isMassNumberUncertain
    ? `${explanation}, whose half-lives are still uncertain.`
    : `${explanation}.`;
}
