import type { Constant } from '../catalog';
import type { DecimalSeparator } from '../expression';
import { formatReferenceNumber } from '../numbers';
import { printUnitLatex } from './printUnitLatex';

function appendUnit(numberText: string, { unit }: Constant): string {
  return unit === '' ? numberText : `${numberText} ${unit}`;
}

function splitDigits({ digits }: Constant): { mantissa: string; exponent: number } {
  const [mantissa, exponent = '0'] = digits.split('e');
  return { mantissa, exponent: Number(exponent) };
}

/** "6.67430 × 10⁻¹¹ m³/(kg·s²)" */
export function formatConstantValue(constant: Constant, separator: DecimalSeparator): string {
  // A value that is too wide for its row breaks before the ×, not inside the exponent.
  const value = formatReferenceNumber(constant.digits, separator).replace(/\s×/, ' ×');
  return appendUnit(value, constant);
}

/** "± 0.00015 × 10⁻¹¹", with the exponent and decimal places of the value, or "Exact". */
export function formatUncertainty(constant: Constant, separator: DecimalSeparator): string {
  if (constant.uncertainty === null)
    return constant.isNonTerminating ? 'Exact, shown rounded' : 'Exact';
  const { mantissa, exponent } = splitDigits(constant);
  const decimalCount = mantissa.split('.')[1]?.length ?? 0;
  const digits = (constant.uncertainty / 10 ** exponent).toFixed(decimalCount);
  return `± ${formatReferenceNumber(exponent === 0 ? digits : `${digits}e${exponent}`, separator)}`;
}

/** "(6.67430 × 10⁻¹¹ ± 0.00015 × 10⁻¹¹) m³/(kg·s²)" */
export function formatValueWithUncertainty(
  constant: Constant,
  separator: DecimalSeparator,
): string {
  if (constant.uncertainty === null) return `${formatConstantValue(constant, separator)} (exact)`;
  const value = formatReferenceNumber(constant.digits, separator);
  return appendUnit(`(${value} ${formatUncertainty(constant, separator)})`, constant);
}

/** "G = 6.67430 \times 10^{-11}\mathrm{\ m^{3}/(kg{\cdot}s^{2})}" */
export function formatConstantLatex(constant: Constant, separator: DecimalSeparator): string {
  const { mantissa, exponent } = splitDigits(constant);
  return [
    `${constant.latex} = `,
    separator === ',' ? mantissa.replace('.', '{,}') : mantissa,
    exponent === 0 ? '' : ` \\times 10^{${exponent}}`,
    constant.unit === '' ? '' : printUnitLatex(` ${constant.unit}`),
  ].join('');
}
