import { useQuery } from '@tanstack/react-query';
import { showToast } from '../../src/shared/components/ToastHost.js';
import { useServices } from '../../src/shared/runtime/useRuntime.js';

/**
 * Returns the local host's `faults` and `weatherScenario`, which outlive a reload of the app, and
 * `putSetting(path, value)`. It uses the global `fetch`, which the fake network does not affect.
 */
export function useHostSettings() {
  const { contentHostUrl } = useServices().config;
  const { data: settings, refetch } = useQuery({
    queryKey: ['dev', 'hostSettings'],
    queryFn: async () => (await fetch(`${contentHostUrl}/settings`)).json(),
    staleTime: 0,
  });

  async function putSetting(path, value) {
    try {
      await fetch(contentHostUrl + path, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(value),
      });
      await refetch();
    } catch {
      showToast({ message: `No server at ${contentHostUrl}.`, tone: 'danger' });
    }
  }

  return { ...settings, putSetting };
}
