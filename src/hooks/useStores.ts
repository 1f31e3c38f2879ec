import { createContext, use } from 'react';
import type { Stores } from '@/store';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresContext above it');
  return stores;
}
