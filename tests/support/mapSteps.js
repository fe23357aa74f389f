import { screen } from '@testing-library/react-native';
import { launchApp, openTab } from './launchApp.js';
import { createTestServices } from './testServices.js';

export const MISSING_TILES_TEXT = 'Map tiles not downloaded';

/** `map` replaces members of the `map` service, and `options` go to `createTestServices`. */
export async function openMap({ map, ...options } = {}) {
  const services = await createTestServices(options);
  Object.assign(services.map, map);
  const runtime = await launchApp(services);
  await openTab('Map');
  await screen.findByRole('searchbox');
  return { services, runtime };
}
