import {createContext, useContext} from 'react';

import type {Runtime} from '@veduta/app/runtime/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside AppProviders');
  }
  return runtime;
}
