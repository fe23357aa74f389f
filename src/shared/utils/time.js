const canalDateFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Warsaw',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the calendar day on the canal at `time`, as 'YYYY-MM-DD'. */
export function getCanalDate(time) {
  const [day, month, year] = canalDateFormat.format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns 'm:ss', or 'h:mm:ss' from one hour. */
export function formatStopwatchTime(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
