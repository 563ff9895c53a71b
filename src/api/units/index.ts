export { convertUnit } from './convertUnit';
export type { ConversionResult } from './convertUnit';
export { appendUnitLabel, formatQuantity } from './formatQuantity';
