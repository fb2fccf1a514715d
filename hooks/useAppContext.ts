import { createContext, useContext } from 'react';

import type { Stores } from '@/stores/createStores';
import type { Services } from '@/types/services.types';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no provider; render the tree through createApp');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
