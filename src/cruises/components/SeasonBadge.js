import { Badge } from '../../shared/components/Badge.js';
import { useCanalDate } from '../../shared/device/useCanalDate.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { isInUsualSeason } from '../utils/season.js';

export function SeasonBadge({ cruise }) {
  const { t } = useTranslation('cruises');
  return isInUsualSeason(cruise, useCanalDate()) ? (
    <Badge tone="success" icon="sunny" label={t('season.current')} />
  ) : (
    <Badge tone="warning" icon="calendar-outline" label={t('season.closed')} />
  );
}
