import { GUIDE_SCENARIOS } from './guideScenarios.js';
import { LAUNCH_SCENARIOS } from './launchScenarios.js';
import { QUEST_SCENARIOS } from './questScenarios.js';
import { ROUTE_TRACKING_SCENARIOS } from './routeTrackingScenarios.js';
import { SETTINGS_SCENARIOS } from './settingsScenarios.js';
import { USER_DATA_SCENARIOS } from './userDataScenarios.js';
import { WEATHER_SCENARIOS } from './weatherScenarios.js';

/**
 * Together these reach every screen in every state. A scenario is `{ name, run(app) }`, where `app`
 * comes from `createAppDriver`, with optional `appOptions` and an `expectedError` pattern.
 */
export const SCENARIOS = [
  ...QUEST_SCENARIOS,
  ...LAUNCH_SCENARIOS,
  ...GUIDE_SCENARIOS,
  ...ROUTE_TRACKING_SCENARIOS,
  ...WEATHER_SCENARIOS,
  ...USER_DATA_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
