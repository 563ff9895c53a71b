export { convertUnit } from './convertUnit';
export type { ConversionResult } from './convertUnit';
export { appendUnitLabel, formatQuantity } from './formatQuantity';
export {
  formatConstantLatex,
  formatConstantValue,
  formatUncertainty,
  formatValueWithUncertainty,
} from './formatConstant';
export { printUnitLatex } from './printUnitLatex';
