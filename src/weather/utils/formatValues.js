const MISSING_VALUE = '–';

const canalTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Warsaw',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

function formatRounded(value, unit) {
  return value === null ? MISSING_VALUE : `${Math.round(value)}${unit}`.replace('-', '−');
}

export function formatDegrees(temperature) {
  return formatRounded(temperature, '°');
}

export function formatCelsius(temperature) {
  return formatRounded(temperature, '\u00a0°C');
}

export function formatPercentage(percentage) {
  return formatRounded(percentage, '%');
}

export function formatWindSpeed(speedKmh) {
  return formatRounded(speedKmh, '\u00a0km/h');
}

/** Returns the time of day on the canal as 'HH:MM', whatever the phone's time zone. */
export function formatCanalTime(time) {
  return time === null ? MISSING_VALUE : canalTimeFormat.format(time);
}
