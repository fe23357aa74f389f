import { createContentController } from '../content/contentController.js';
import { createContentUpdateController } from '../content/contentUpdateController.js';
import { createCategoryFilter } from '../map/services/categoryFilter.js';
import { createTilePackController } from '../map/services/tilePackController.js';
import { createNarrationController } from '../media/audio/narrationController.js';
import { createMediaPackController } from '../media/pack/mediaPackController.js';
import { createQuestSession } from '../quests/services/questSession.js';
import { createRouteTrackingController } from '../routeTracking/services/routeTrackingController.js';
import { createDataClearing } from '../settings/services/dataClearing.js';
import { createUserDatabase } from '../shared/database/userDatabase.js';
import { createDeviceController } from '../shared/device/deviceController.js';
import { createI18n } from '../shared/i18n/createI18n.js';
import { createLocationController } from '../shared/location/locationController.js';
import { createSettingsController } from '../shared/settings/settingsController.js';
import { createWeatherController } from '../weather/services/weatherController.js';
import { createQueryClient } from './createQueryClient.js';
import { TRANSLATIONS } from './translations.js';

/**
 * Feature controllers by their name in the runtime. Each factory receives the runtime, with the
 * controllers above it, and may return `start` and `stop` methods.
 */
const FEATURE_CONTROLLER_FACTORIES = {
  contentUpdate: createContentUpdateController,
  mediaPack: createMediaPackController,
  categoryFilter: createCategoryFilter,
  tilePack: createTilePackController,
  weather: createWeatherController,
  narrationPlayer: createNarrationController,
  routeTracking: createRouteTrackingController,
  questSession: createQuestSession,
  dataClearing: createDataClearing,
};

function createCore(services) {
  const settings = createSettingsController(services);
  const i18n = createI18n(TRANSLATIONS, settings);
  const queryClient = createQueryClient(i18n);
  const device = createDeviceController(services);
  return {
    services,
    settings,
    i18n,
    queryClient,
    device,
    location: createLocationController(services, device),
    content: createContentController(services, queryClient),
    userDatabase: createUserDatabase(services),
  };
}

/** Assembles everything that lives outside React, from the services of an entry point. */
export function createRuntime(services) {
  const runtime = createCore(services);
  const featureControllers = Object.entries(FEATURE_CONTROLLER_FACTORIES).map(
    ([name, createController]) => {
      runtime[name] = createController(runtime);
      return runtime[name];
    },
  );
  let unsubscribeFromContent = null;

  // No screen waits for these, and one that fails does not affect the others.
  function startFeatureControllers() {
    featureControllers.forEach(async (controller) => {
      try {
        await controller.start?.();
      } catch (error) {
        console.warn('Starting a feature controller failed.', error);
      }
    });
  }

  return Object.assign(runtime, {
    /** Resolves when the first screen can be chosen. Features start once the content is usable. */
    async start() {
      await Promise.all([
        runtime.settings.load(),
        runtime.device.start(),
        runtime.location.start(),
      ]);
      unsubscribeFromContent = runtime.content.store.subscribe(({ status, catalog }) => {
        if (catalog && ['ready', 'failed'].includes(status)) {
          unsubscribeFromContent();
          startFeatureControllers();
        }
      });
      runtime.content.open();
    },

    stop() {
      unsubscribeFromContent?.();
      featureControllers.forEach((controller) => controller.stop?.());
      runtime.location.stop();
      runtime.device.stop();
    },
  });
}
