import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  tickTimer ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(tickTimer);
      tickTimer = undefined;
    }
  };
}

/** Derives a value from the current time. A tick re-renders the caller only if the value changed. */
export function useClock<Value extends string | boolean | undefined>(
  deriveValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => deriveValue(Date.now()));
}
