import type { Quantity } from '../../api/catalog';
import { formatFullNumber, type NumberFormat } from '../../api/numbers';
import { appendUnitLabel, formatQuantity } from '../../api/units';

export interface ResultValue {
  /** Symbol markup, shown before an equals sign. */
  symbol?: string;
  /** Rounded to the significant figures setting. */
  text: string;
  /** At full precision. */
  fullText: string;
  /** What Copy places on the clipboard. */
  clipboardText: string;
  /** A short annotation after the value: "twice". */
  remark?: string;
}

export function createResultValue(quantity: Quantity, format: NumberFormat): ResultValue {
  const fullNumber = formatFullNumber(quantity.value, format.decimalSeparator);
  return {
    text: formatQuantity(quantity, format),
    fullText: appendUnitLabel(fullNumber, quantity.unitId),
    clipboardText: fullNumber,
  };
}
