export { formatSuperscript } from '../expression';
export { formatFullNumber, formatNumber, formatReferenceNumber } from './formatNumber';
export type { NumberFormat } from './formatNumber';
export { parseNumber, parseNumberOrNaN } from './parseNumber';
export type { AmbiguityReason, InvalidNumberReason, ParsedNumber } from './parseNumber';
