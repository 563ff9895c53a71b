import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createRecentResults, type RecentResults } from './recentResults';
import { useRequiredContext } from './useRequiredContext';

const RecentResultsContext = createContext<RecentResults | null>(null);

export function RecentResultsProvider({ children }: PropsWithChildren): ReactElement {
  const [recentResults] = useState(createRecentResults);
  return <RecentResultsContext value={recentResults}>{children}</RecentResultsContext>;
}

export function useRecentResults(): RecentResults {
  return useRequiredContext(RecentResultsContext, 'RecentResultsContext');
}
