import type { StoreApi } from 'zustand/vanilla';

export interface PausableStore<State> extends StoreApi<State> {
  /** Resuming notifies each subscriber that missed a change, once. */
  setPaused: (isPaused: boolean) => void;
}

/** Returns a view of `store` whose notifications can be paused. Its `getState` is always current. */
export function createPausableStore<State>(store: StoreApi<State>): PausableStore<State> {
  const lastStatesByListener = new Map<(state: State, previousState: State) => void, State>();
  let isPaused = false;

  return {
    ...store,
    subscribe: (listener) => {
      const unsubscribe = store.subscribe((state, previousState) => {
        if (!isPaused) listener(state, previousState);
        else if (!lastStatesByListener.has(listener)) lastStatesByListener.set(listener, previousState);
      });
      return () => {
        unsubscribe();
        lastStatesByListener.delete(listener);
      };
    },
    setPaused: (value) => {
      isPaused = value;
      if (isPaused) return;
      for (const [listener, lastState] of lastStatesByListener) listener(store.getState(), lastState);
      lastStatesByListener.clear();
    },
  };
}
