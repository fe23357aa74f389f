import { Notice } from '../../shared/components/Notice.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useEnableLocation, useLocationStatus } from '../../shared/location/useLocation.js';
import { canConfirmByLocation } from '../utils/stopGuidance.js';

/** Says why arrival cannot be detected, if it cannot, and offers to enable location. */
export function LocationNotice() {
  const { t } = useTranslation('quests');
  const status = useLocationStatus();
  const { canRequest, enableLocation } = useEnableLocation();
  if (canConfirmByLocation(status)) {
    return null;
  }
  return (
    <Notice
      icon="location-outline"
      title={t(`location.${status}`)}
      message={t(status === 'approximate' ? 'location.needsPrecise' : 'location.manualOnly')}
      action={{
        label: t(canRequest ? 'location.allow' : 'location.openSettings'),
        onPress: enableLocation,
      }}
    />
  );
}
