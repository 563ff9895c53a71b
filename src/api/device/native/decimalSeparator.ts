import { getNumberFormatSettings } from 'react-native-localize';
import type { DecimalSeparator } from '../../expression';

/** Reads the current locale. Any other separator, such as the Arabic U+066B, maps to ".". */
export function getDecimalSeparator(): DecimalSeparator {
  return getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.';
}
