import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '../shared/components/ToastHost.js';
import { getSaveErrorKey } from '../shared/database/database.js';

/**
 * The data is local: queries run offline, and change only when a write invalidates them. A failed
 * mutation shows a toast, unless it sets `meta.hasInlineError` and shows the error itself.
 */
export function createQueryClient(i18n) {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: Infinity,
        // Comparing 10,000 refetched records with the previous ones costs more than it saves.
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, variables, context, mutation) {
        if (!mutation.meta?.hasInlineError) {
          showToast({ message: i18n.t(getSaveErrorKey(error)), tone: 'danger' });
        }
      },
    }),
  });
}
