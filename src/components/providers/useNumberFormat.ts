import { useMemo } from 'react';
import type { NumberFormat } from '../../api/numbers';
import { useDecimalSeparator } from './DecimalSeparatorProvider';
import { useUserData } from './StoreProvider';

export function useNumberFormat(): NumberFormat {
  const decimalSeparator = useDecimalSeparator();
  const sigFigs = useUserData(userData => userData.settings.sigFigs);
  return useMemo(() => ({ sigFigs, decimalSeparator }), [sigFigs, decimalSeparator]);
}
