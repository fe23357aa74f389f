function getMonthAndDay(isoDate) {
  return isoDate.slice(5);
}

/** The season's dates come from one past year, so only their month and day are compared. */
export function isInUsualSeason(cruise, isoDate) {
  const [from, to, day] = [cruise.season_from, cruise.season_to, isoDate].map(getMonthAndDay);
  return from <= to ? from <= day && day <= to : from <= day || day <= to;
}

export function formatSeason(cruise, locale) {
  return [cruise.season_from, cruise.season_to]
    .map((isoDate) => locale.formatDate(isoDate, { day: 'numeric', month: 'short' }))
    .join(' – ');
}

export function getSeasonYear(cruise) {
  return cruise.season_from.slice(0, 4);
}
