import { CruiseScreen } from '../../cruises/CruiseScreen.js';
import { CruisesScreen } from '../../cruises/CruisesScreen.js';
import { FavouritesScreen } from '../../favourites/FavouritesScreen.js';
import { NoteScreen } from '../../favourites/NoteScreen.js';
import { HomeScreen } from '../../home/HomeScreen.js';
import { MapScreen } from '../../map/MapScreen.js';
import { MiniPlayer } from '../../media/audio/MiniPlayer.js';
import { MediaDownloadBar } from '../../media/pack/MediaDownloadBar.js';
import { PoiScreen } from '../../pois/PoiScreen.js';
import { TrackingBar } from '../../routeTracking/components/TrackingBar.js';
import { RouteTrackingScreen } from '../../routeTracking/RouteTrackingScreen.js';
import { AboutScreen } from '../../settings/AboutScreen.js';
import { SettingsScreen } from '../../settings/SettingsScreen.js';
import { TrailScreen } from '../../trails/TrailScreen.js';
import { TrailsScreen } from '../../trails/TrailsScreen.js';

/** Each tab is a stack that starts with the screen `name`. The tab's own route is `<name>Tab`. */
export const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Map', icon: 'map', component: MapScreen },
  { name: 'Trails', icon: 'trail-sign', component: TrailsScreen },
  { name: 'Cruises', icon: 'boat', component: CruisesScreen },
];

/** Screens of every stack: they open inside the current tab, or over a full-screen route. */
export const STACK_SCREENS = {
  About: AboutScreen,
  Cruise: CruiseScreen,
  Favourites: FavouritesScreen,
  Map: MapScreen,
  Poi: PoiScreen,
  Settings: SettingsScreen,
  Trail: TrailScreen,
};

/** Screens that cover the tab bar. None is a native modal, which toasts could not lie over. */
export const FULL_SCREENS = {
  Note: NoteScreen,
  RouteTracking: RouteTrackingScreen,
};

/** Bars for whatever is running, shown above the tab bar. */
export const ACTIVITY_BARS = { MediaDownloadBar, TrackingBar, MiniPlayer };
