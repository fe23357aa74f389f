import { useCatalog } from '../../content/useContent.js';
import { Notice } from '../../shared/components/Notice.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useForecasts } from '../hooks/useForecasts.js';
import { formatWindSpeed } from '../utils/formatValues.js';
import { findWarnings } from '../utils/warnings.js';

/** Warns of hazards today and tomorrow anywhere along a water route. */
export function WaterWarning({ municipalityIds: routeMunicipalityIds }) {
  const { t } = useTranslation('weather');
  const { municipalities } = useCatalog();
  const { time, getForecast } = useForecasts();
  const forecasts = routeMunicipalityIds.map(getForecast).filter(Boolean);

  function describeWarning({ hazard, relativeDay, municipalityIds, maxWindSpeed }) {
    const names = municipalities
      .filter(({ id }) => municipalityIds.includes(id))
      .map(({ name }) => name);
    return t(`warning.${hazard}.${relativeDay}`, {
      names: names.join(', '),
      speed: formatWindSpeed(maxWindSpeed),
    });
  }

  const lines = findWarnings(forecasts, time).map(describeWarning);
  return (
    lines.length > 0 && (
      <Notice tone="warning" title={t('warning.title')} message={lines.join('\n')} />
    )
  );
}
