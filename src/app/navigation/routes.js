import { RestoreScreen } from '../../backup/RestoreScreen.js';
import { CruiseScreen } from '../../cruises/CruiseScreen.js';
import { CruisesScreen } from '../../cruises/CruisesScreen.js';
import { FavouritesScreen } from '../../favourites/FavouritesScreen.js';
import { NoteScreen } from '../../favourites/NoteScreen.js';
import { HomeScreen } from '../../home/HomeScreen.js';
import { MapScreen } from '../../map/MapScreen.js';
import { GalleryScreen } from '../../media/gallery/GalleryScreen.js';
import { PoiScreen } from '../../pois/PoiScreen.js';
import { LeaderboardScreen } from '../../quests/LeaderboardScreen.js';
import { QuestPlayScreen } from '../../quests/QuestPlayScreen.js';
import { QuestResultsScreen } from '../../quests/QuestResultsScreen.js';
import { QuestScreen } from '../../quests/QuestScreen.js';
import { QuestsScreen } from '../../quests/QuestsScreen.js';
import { TeamSetupScreen } from '../../quests/TeamSetupScreen.js';
import { RouteTrackingScreen } from '../../routeTracking/RouteTrackingScreen.js';
import { AboutScreen } from '../../settings/AboutScreen.js';
import { SettingsScreen } from '../../settings/SettingsScreen.js';
import { TrailScreen } from '../../trails/TrailScreen.js';
import { TrailsScreen } from '../../trails/TrailsScreen.js';
import { MunicipalityPickerScreen } from '../../weather/MunicipalityPickerScreen.js';
import { WeatherScreen } from '../../weather/WeatherScreen.js';

/** Each tab is a stack that starts with the screen `name`. The tab's own route is `<name>Tab`. */
export const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Map', icon: 'map', component: MapScreen },
  { name: 'Trails', icon: 'trail-sign', component: TrailsScreen },
  { name: 'Cruises', icon: 'boat', component: CruisesScreen },
  { name: 'Quests', icon: 'flag', component: QuestsScreen },
];

/** Screens of every stack: they open inside the current tab, or over a full-screen route. */
export const STACK_SCREENS = {
  About: AboutScreen,
  Cruise: CruiseScreen,
  Favourites: FavouritesScreen,
  Leaderboard: LeaderboardScreen,
  Map: MapScreen,
  MunicipalityPicker: MunicipalityPickerScreen,
  Poi: PoiScreen,
  Quest: QuestScreen,
  QuestResults: QuestResultsScreen,
  Settings: SettingsScreen,
  Trail: TrailScreen,
  Weather: WeatherScreen,
};

/** Screens that cover the tab bar. None is a native modal, which toasts could not lie over. */
export const FULL_SCREENS = {
  Gallery: GalleryScreen,
  Note: NoteScreen,
  QuestPlay: QuestPlayScreen,
  Restore: RestoreScreen,
  RouteTracking: RouteTrackingScreen,
  TeamSetup: TeamSetupScreen,
};
