import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the databases and controllers that `createRuntime` assembled. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

/** Returns the platform services that the entry point handed in. */
export function useServices() {
  return useRuntime().services;
}
