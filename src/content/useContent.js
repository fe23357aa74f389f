import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useRuntime } from '../shared/runtime/useRuntime.js';
import { getCanalDate } from '../shared/utils/time.js';
import { findPoiSummaries, findRecord, findRoute, listSummaries } from './contentRepository.js';

/** Selects from `{ status, progress, error, catalog }`. */
export function useContentState(selector) {
  return useStore(useRuntime().content.store, selector);
}

/** Returns `{ meta, categories, municipalities, cruises }`; see `readCatalog`. */
export function useCatalog() {
  return useContentState((state) => state.catalog);
}

/** Returns the day on the canal on which the installed content was published, as 'YYYY-MM-DD'. */
export function usePublishedDate() {
  return getCanalDate(Date.parse(useCatalog().meta.published_at));
}

/** A cached list can name a category that an update has just removed, hence the first as default. */
export function useCategory(categoryId) {
  const { categories } = useCatalog();
  return categories.find((category) => category.id === categoryId) ?? categories[0];
}

/** Runs `read(contentDatabase)` as a query that a content update refreshes. */
export function useContentQuery(key, read, options) {
  const { content } = useRuntime();
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: read ? () => read(content) : skipToken,
    ...options,
  });
}

/** `collectionName` is 'pois', 'trails' or 'quests'. */
export function useSummaries(collectionName) {
  return useContentQuery([collectionName], (database) => listSummaries(database, collectionName));
}

/** The query's data is null if the record no longer exists. It is idle while `id` is missing. */
export function useRecord(collectionName, id) {
  return useContentQuery(
    [collectionName, id],
    id && ((database) => findRecord(database, collectionName, id)),
  );
}

/** Like `useRecord` for 'trails' or 'cruises', with the summaries of its pois as `poisById`. */
export function useRouteRecord(collectionName, id) {
  return useContentQuery(
    ['routes', collectionName, id],
    id && ((database) => findRoute(database, collectionName, id)),
  );
}

/** The query's data is a Map from id to summary. It is idle while `ids` is missing. */
export function usePoiSummaries(ids) {
  return useContentQuery(
    ['poiSummaries', ids],
    ids && ((database) => findPoiSummaries(database, ids)),
    // Every deleted favourite or note gives a new key, whose Map would otherwise stay in memory.
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
