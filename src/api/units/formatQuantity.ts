import { getUnit, type Quantity } from '../catalog';
import { formatNumber, type NumberFormat } from '../numbers';

/** Angle marks and the percent sign follow the number directly; `°C` takes a space. */
const UNSPACED_LABEL = /^(?:$|[′″%]|°(?![A-Z]))/;

/** `5 m/s²`, `30°`, `45%`; a plain number has no label. */
export function appendUnitLabel(numberText: string, unitId: string): string {
  const { label } = getUnit(unitId);
  return UNSPACED_LABEL.test(label) ? numberText + label : `${numberText} ${label}`;
}

export function formatQuantity({ value, unitId }: Quantity, format: NumberFormat): string {
  return appendUnitLabel(formatNumber(value, format), unitId);
}
