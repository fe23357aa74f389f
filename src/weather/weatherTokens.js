/** The top and bottom of the sky behind the current conditions. Each carries white text. */
const SKIES = {
  fair: ['#17498F', '#256BC4'],
  cloudy: ['#2C3F5A', '#4B6384'],
  stormy: ['#1F2338', '#454669'],
  night: ['#0B1230', '#23306A'],
};

const SKY_NAMES_BY_ICON = {
  clear: 'fair',
  mainlyClear: 'fair',
  partlyCloudy: 'fair',
  thunderstorm: 'stormy',
  hailstorm: 'stormy',
  unknown: 'fair',
};

export function getSkyColors(icon, isNight) {
  return SKIES[isNight ? 'night' : (SKY_NAMES_BY_ICON[icon] ?? 'cloudy')];
}

export const SKY_CONTROL_COLOR = 'rgba(255, 255, 255, 0.16)';

export const ICON_COLORS = {
  onDark: {
    sun: '#FFCE45',
    moon: '#F3E9C0',
    cloud: '#E4EAF4',
    backCloud: '#97A5BC',
    rain: '#7CC4FF',
    ice: '#D5EEFF',
  },
  onLight: {
    sun: '#F2A30F',
    moon: '#C9A227',
    cloud: '#A3B1C7',
    backCloud: '#71819B',
    rain: '#1A73E8',
    ice: '#3C9BD6',
  },
};

const TEMPERATURE_BANDS = [
  { below: -5, color: '#818CF8' },
  { below: 5, color: '#60A5FA' },
  { below: 15, color: '#38BDF8' },
  { below: 20, color: '#6FCF97' },
  { below: 25, color: '#FBBF24' },
  { below: 30, color: '#FB923C' },
  { below: Infinity, color: '#EF5A44' },
];

export function getTemperatureColor(temperature) {
  return TEMPERATURE_BANDS.find(({ below }) => temperature < below).color;
}
