import {shallow} from 'zustand/shallow';

interface Subscribable {
  subscribe: (listener: () => void) => () => void;
}

/** Calls `listener` now, and after each change of `stores` that changes an element of `selectValues()`. Returns the function that unsubscribes. */
export function watchStores(stores: Subscribable[], selectValues: () => unknown[], listener: () => unknown): () => void {
  let previousValues: unknown[] | null = null;

  function notifyIfChanged(): void {
    const values = selectValues();
    if (!shallow(values, previousValues)) {
      previousValues = values;
      listener();
    }
  }

  notifyIfChanged();
  const unsubscribeCallbacks = stores.map(store => store.subscribe(notifyIfChanged));
  return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
}
