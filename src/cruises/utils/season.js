function getMonthAndDay(isoDate) {
  return isoDate.slice(5);
}

/** The season's dates come from one past year, so only their month and day are compared. */
export function isInUsualSeason(cruise, isoDate) {
  const [from, to, day] = [cruise.season_from, cruise.season_to, isoDate].map(getMonthAndDay);
  return from <= to ? from <= day && day <= to : from <= day || day <= to;
}

/** Returns the season's dates with their year. `t` translates in the 'cruises' namespace. */
export function formatSeason(t, cruise, { formatDate }) {
  const dates = [cruise.season_from, cruise.season_to]
    .map((isoDate) => formatDate(isoDate, { day: 'numeric', month: 'short' }))
    .join(' – ');
  return t('season.dates', { dates, year: cruise.season_from.slice(0, 4) });
}
