import { createContext, useContext } from 'react';
import type { Stores } from './create-stores';

export const StoresContext = createContext<Stores | null>(null);

/** Subscribe to one store with zustand's `useStore(store, selector)`, and call its actions through `getState()`. */
export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}
