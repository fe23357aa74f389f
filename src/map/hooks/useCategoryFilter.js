import { useStore } from 'zustand';
import { useRuntime } from '../../shared/runtime/useRuntime.js';

export function useCategoryFilter() {
  const { store, toggleCategory, clearCategories } = useRuntime().categoryFilter;
  return {
    categoryIds: useStore(store, (state) => state.categoryIds),
    toggleCategory,
    clearCategories,
  };
}
