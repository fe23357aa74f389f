import { mapValues } from 'es-toolkit/object';

const MIXED_WEEK = [
  { code: 2, min: 13, max: 23, precipitation: 10, speed: 14, direction: 270 },
  { code: 0, min: 14, max: 26, precipitation: 0, speed: 9, direction: 225 },
  { code: 1, min: 16, max: 27, precipitation: 5, speed: 11, direction: 180 },
  { code: 95, min: 15, max: 22, precipitation: 80, speed: 41, direction: 315 },
  { code: 63, min: 11, max: 17, precipitation: 65, speed: 24, direction: 360 },
  { code: 3, min: 10, max: 19, precipitation: 30, speed: 18, direction: 45 },
  { code: 80, min: 12, max: 22, precipitation: 45, speed: 12, direction: 135 },
];

const WINTER_WEEK = [
  { code: 73, min: -6, max: 1.7, precipitation: 100, speed: 17, direction: 45 },
  { code: 86, min: -12, max: -4, precipitation: 85, speed: 28, direction: 20 },
  { code: 0, min: -18, max: -11, precipitation: 0, speed: 6, direction: 90 },
  { code: 48, min: -9, max: -2, precipitation: 5, speed: 3, direction: 140 },
  { code: 67, min: -3, max: 1, precipitation: 90, speed: 21, direction: 230 },
  { code: 53, min: 0, max: 4, precipitation: 60, speed: 19, direction: 260 },
  { code: 99, min: 2, max: 6, precipitation: 75, speed: 62, direction: 300 },
];

const STORMY_DAYS = [
  { code: 95, min: 16, max: 25, precipitation: 90, speed: 28, direction: 225 },
  { code: 82, min: 13, max: 19, precipitation: 70, speed: 46, direction: 315 },
];

/** Each scenario returns seven days for a latitude. Temperatures are those of Ostróda. */
export const WEATHER_SCENARIOS = {
  mixed: () => MIXED_WEEK,
  winter: () => WINTER_WEEK,

  /** Storms around the inclined planes only: Rychliki, Markusy and Pasłęk. */
  'local storms': (latitude) =>
    latitude > 53.95 && latitude < 54.07 ? [...STORMY_DAYS, ...MIXED_WEEK.slice(2)] : MIXED_WEEK,

  /** Every value of today and of the last day is null. */
  'null values': () =>
    MIXED_WEEK.map((day, index) => (index % 6 === 0 ? mapValues(day, () => null) : day)),
};
