import { memoize } from 'es-toolkit/function/memoize';

const LOCALE_TAGS = { pl: 'pl-PL', en: 'en-GB' };
const NO_BREAK_SPACE = '\u00a0';
const BYTES_PER_MEGABYTE = 1_000_000;

function joinUnit(value, unit) {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

function createLocale(language) {
  const localeTag = LOCALE_TAGS[language];
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });
  // Creating a format costs far more than using one.
  const getDateFormat = memoize(
    (options) => new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' }),
    { getCacheKey: JSON.stringify },
  );

  function formatNumber(value) {
    return numberFormat.format(value);
  }

  function formatKilometers(kilometers) {
    return joinUnit(formatNumber(kilometers), 'km');
  }

  return {
    language,
    formatNumber,
    formatKilometers,

    /** Returns `record.title_pl` or `record.title_en` for the field name 'title'. */
    localize: (record, fieldName) => record[`${fieldName}_${language}`],

    formatMeters: (meters) => joinUnit(formatNumber(meters), 'm'),

    /** Rounds to 10 m below 1 km, since a position is no more exact than that. */
    formatDistance(meters) {
      const roundedMeters = Math.round(meters / 10) * 10;
      return roundedMeters < 1000 ? joinUnit(roundedMeters, 'm') : formatKilometers(meters / 1000);
    },

    formatDuration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      const parts = [
        hours > 0 && joinUnit(hours, language === 'pl' ? 'godz.' : 'h'),
        (minutes > 0 || hours === 0) && joinUnit(minutes, 'min'),
      ];
      return parts.filter(Boolean).join(' ');
    },

    formatMegabytes: (bytes) => joinUnit(formatNumber(bytes / BYTES_PER_MEGABYTE), 'MB'),

    /** Formats a calendar day, 'YYYY-MM-DD', regardless of the phone's time zone. */
    formatDate(isoDate, options = { day: 'numeric', month: 'long', year: 'numeric' }) {
      return getDateFormat(options).format(new Date(isoDate));
    },
  };
}

/** Returns the formatters of 'pl' or 'en'. */
export const getLocale = memoize(createLocale);
