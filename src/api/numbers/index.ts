export { formatSuperscript } from '../expression';
export { formatFullNumber, formatNumber, formatReferenceNumber } from './formatNumber';
export type { NumberFormat } from './formatNumber';
export { parseNumber } from './parseNumber';
export type { InvalidNumberReason, ParsedNumber } from './parseNumber';
