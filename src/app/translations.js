import backupEn from '../backup/locales/en.json';
import backupPl from '../backup/locales/pl.json';
import cruisesEn from '../cruises/locales/en.json';
import cruisesPl from '../cruises/locales/pl.json';
import favouritesEn from '../favourites/locales/en.json';
import favouritesPl from '../favourites/locales/pl.json';
import homeEn from '../home/locales/en.json';
import homePl from '../home/locales/pl.json';
import mapEn from '../map/locales/en.json';
import mapPl from '../map/locales/pl.json';
import audioEn from '../media/audio/locales/en.json';
import audioPl from '../media/audio/locales/pl.json';
import galleryEn from '../media/gallery/locales/en.json';
import galleryPl from '../media/gallery/locales/pl.json';
import mediaPackEn from '../media/pack/locales/en.json';
import mediaPackPl from '../media/pack/locales/pl.json';
import onboardingEn from '../onboarding/locales/en.json';
import onboardingPl from '../onboarding/locales/pl.json';
import poisEn from '../pois/locales/en.json';
import poisPl from '../pois/locales/pl.json';
import questsEn from '../quests/locales/en.json';
import questsPl from '../quests/locales/pl.json';
import routeTrackingEn from '../routeTracking/locales/en.json';
import routeTrackingPl from '../routeTracking/locales/pl.json';
import settingsEn from '../settings/locales/en.json';
import settingsPl from '../settings/locales/pl.json';
import commonEn from '../shared/i18n/locales/en.json';
import commonPl from '../shared/i18n/locales/pl.json';
import trailsEn from '../trails/locales/en.json';
import trailsPl from '../trails/locales/pl.json';
import weatherEn from '../weather/locales/en.json';
import weatherPl from '../weather/locales/pl.json';
import appEn from './locales/en.json';
import appPl from './locales/pl.json';

/** Each feature has one namespace, named after its directory. */
export const TRANSLATIONS = {
  app: { en: appEn, pl: appPl },
  audio: { en: audioEn, pl: audioPl },
  backup: { en: backupEn, pl: backupPl },
  common: { en: commonEn, pl: commonPl },
  cruises: { en: cruisesEn, pl: cruisesPl },
  favourites: { en: favouritesEn, pl: favouritesPl },
  gallery: { en: galleryEn, pl: galleryPl },
  home: { en: homeEn, pl: homePl },
  mediaPack: { en: mediaPackEn, pl: mediaPackPl },
  map: { en: mapEn, pl: mapPl },
  onboarding: { en: onboardingEn, pl: onboardingPl },
  pois: { en: poisEn, pl: poisPl },
  routeTracking: { en: routeTrackingEn, pl: routeTrackingPl },
  quests: { en: questsEn, pl: questsPl },
  settings: { en: settingsEn, pl: settingsPl },
  trails: { en: trailsEn, pl: trailsPl },
  weather: { en: weatherEn, pl: weatherPl },
};
