import type { AppServices } from '@Services/AppServices';
import type { AppStores } from '@Stores/createAppStores';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createContext, use } from 'react';

export const RuntimeContext = createContext<AppRuntime | null>(null);

function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (runtime === null) {
    throw new Error('RuntimeContext has no provider above this component');
  }
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useStores(): AppStores {
  return useRuntime().stores;
}
