import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { DecimalSeparator } from '../../api/expression';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const DecimalSeparatorContext = createContext<DecimalSeparator | null>(null);

/**
 * Reads the separator once, at launch. Android changes the locale without a restart, and the keypad
 * must type the separator that an open form parses.
 */
export function DecimalSeparatorProvider({ children }: PropsWithChildren): ReactElement {
  const { getDecimalSeparator } = useServices();
  const [decimalSeparator] = useState(getDecimalSeparator);
  return <DecimalSeparatorContext value={decimalSeparator}>{children}</DecimalSeparatorContext>;
}

export function useDecimalSeparator(): DecimalSeparator {
  return useRequiredContext(DecimalSeparatorContext, 'DecimalSeparatorContext');
}
