import { createContext, useContext } from 'react';

/** Returns a provider, and a hook that throws when it is called outside that provider. */
export function createRequiredContext<Value>(providerName: string) {
  const context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${providerName} is missing from the component tree`);
    }
    return value;
  }

  return [context.Provider, useValue] as const;
}
