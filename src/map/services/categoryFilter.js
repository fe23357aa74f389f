import { xor } from 'es-toolkit/array/xor';
import { createStore } from 'zustand/vanilla';

/** The selected chips, which every Map screen shares until the app closes. None means all. */
export function createCategoryFilter() {
  const store = createStore(() => ({ categoryIds: [] }));
  return {
    store,
    toggleCategory: (id) =>
      store.setState(({ categoryIds }) => ({ categoryIds: xor(categoryIds, [id]) })),
    clearCategories: () => store.setState({ categoryIds: [] }),
  };
}
