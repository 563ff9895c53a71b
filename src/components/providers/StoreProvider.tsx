import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createStore, type Store, type UserData } from '../../api/storage';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const StoreContext = createContext<Store | null>(null);

/** Renders `children` after the stored data loads, so that no default theme or empty list flashes. */
export function StoreProvider({ children }: PropsWithChildren): ReactElement | null {
  const { repository } = useServices();
  const [store] = useState(() => createStore(repository));
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void store.load().then(() => setIsLoaded(true));
  }, [store]);
  return isLoaded ? <StoreContext value={store}>{children}</StoreContext> : null;
}

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** Re-renders when the selection changes. `select` must return a primitive or a stored reference. */
export function useUserData<Selection>(select: (userData: UserData) => Selection): Selection {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
