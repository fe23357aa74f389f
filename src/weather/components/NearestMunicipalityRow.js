import { useEffect, useEffectEvent, useState } from 'react';
import { Card } from '../../shared/components/Card.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Notice } from '../../shared/components/Notice.js';
import { Spinner } from '../../shared/components/Spinner.js';
import { showToast } from '../../shared/components/ToastHost.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import {
  useEnableLocation,
  useLocationFix,
  useLocationStatus,
  useLocationWatch,
} from '../../shared/location/useLocation.js';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { findNearestMunicipality } from '../utils/municipalities.js';

const MAX_LOCAL_DISTANCE_METERS = 25_000;
const BLOCKED_STATUSES = ['denied', 'off', 'approximate'];

/** Calls `onSelect(municipalityId)` at the first fix after a press. The fix stays on the phone. */
export function NearestMunicipalityRow({ municipalities, onSelect }) {
  const { t } = useTranslation('weather');
  const { formatKilometers } = useLocale();
  const status = useLocationStatus();
  const fix = useLocationFix();
  const { canRequest, enableLocation } = useEnableLocation();
  const [isRequested, setIsRequested] = useState(false);
  const isSearching = isRequested && status === 'searching';
  const hasRequestedFix = isRequested && fix !== null;
  useLocationWatch(isRequested);

  const selectNearest = useEffectEvent(() => {
    const nearest = findNearestMunicipality(municipalities, fix);
    const meters = calculateDistanceMeters(fix, nearest);
    if (meters > MAX_LOCAL_DISTANCE_METERS) {
      const distance = formatKilometers(Math.round(meters / 1000));
      showToast({
        message: t('nearest.outsideRegion', { name: nearest.name, distance }),
        tone: 'accent',
      });
    }
    onSelect(nearest.id);
  });

  useEffect(() => {
    if (hasRequestedFix) selectNearest();
  }, [hasRequestedFix]);

  async function handlePress() {
    if (canRequest) {
      await enableLocation();
    }
    setIsRequested(true);
  }

  return (
    <>
      <Card isFlush>
        <ListRow
          icon="navigate"
          title={t('nearest.title')}
          subtitle={t(isSearching ? 'nearest.searching' : 'nearest.subtitle')}
          trailing={isSearching ? <Spinner /> : null}
          aria-busy={isSearching}
          onPress={handlePress}
        />
      </Card>
      {isRequested && BLOCKED_STATUSES.includes(status) && (
        <Notice
          tone="warning"
          message={t(`nearest.${status}`)}
          action={{ label: t('nearest.enable'), onPress: enableLocation }}
        />
      )}
    </>
  );
}
