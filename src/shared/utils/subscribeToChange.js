/** Calls `listener(value)` when the value that `selector` takes from a zustand `store` changes. */
export function subscribeToChange(store, selector, listener) {
  return store.subscribe((state, previousState) => {
    const value = selector(state);
    if (value !== selector(previousState)) {
      listener(value);
    }
  });
}
