import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createRecentResults, type RecentResults } from './recentResults';
import { useRequiredContext } from './useRequiredContext';

export interface FieldState {
  text: string;
  unitId: string;
  /** The app supplied `text` as a quantity, so changing the unit converts it. */
  isQuantity?: boolean;
}

export interface CalculatorDraft {
  solveFor: string;
  /** By symbol. The unknown keeps its field, whose unit is the result unit. */
  fields: Record<string, FieldState>;
}

/** What the calculator keeps from launch to exit. It is never stored. */
interface CalculatorMemory {
  recentResults: RecentResults;
  draftsByFormulaId: Map<string, CalculatorDraft>;
}

const CalculatorMemoryContext = createContext<CalculatorMemory | null>(null);

export function CalculatorMemoryProvider({ children }: PropsWithChildren): ReactElement {
  const [memory] = useState<CalculatorMemory>(() => ({
    recentResults: createRecentResults(),
    draftsByFormulaId: new Map(),
  }));
  return <CalculatorMemoryContext value={memory}>{children}</CalculatorMemoryContext>;
}

export function useCalculatorMemory(): CalculatorMemory {
  return useRequiredContext(CalculatorMemoryContext, 'CalculatorMemoryContext');
}
