import { useMemo } from 'react';
import type { NumberFormat } from '../../api/numbers';
import { useServices } from './services';
import { useUserData } from './StoreProvider';

export function useNumberFormat(): NumberFormat {
  const { getDecimalSeparator } = useServices();
  const sigFigs = useUserData(userData => userData.settings.sigFigs);
  return useMemo(
    () => ({ sigFigs, decimalSeparator: getDecimalSeparator() }),
    [sigFigs, getDecimalSeparator],
  );
}
