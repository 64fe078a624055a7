import { createContext, useContext, type Context } from 'react';

/** A context whose hook fails loudly outside its provider. */
export function requiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useValue(): T {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`No ${name} provider above this component`);
    }
    return value;
  }
  return [context, useValue];
}
