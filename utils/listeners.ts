import type { Unsubscribe } from '@/services/subscription';

type Listeners<Value> = {
  add(listener: (value: Value) => void): Unsubscribe;
  notify(value: Value): void;
};

export function createListeners<Value>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}
