import { useRef } from 'react';

/**
 * Wraps `submit` so that a double tap runs it once. Further calls are ignored unless it resolves
 * to false.
 */
export function useSingleSubmit<Arguments extends unknown[]>(
  submit: (...submitArguments: Arguments) => Promise<boolean>,
): (...submitArguments: Arguments) => Promise<void> {
  const isLockedRef = useRef(false);
  return async (...submitArguments) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    isLockedRef.current = await submit(...submitArguments);
  };
}
