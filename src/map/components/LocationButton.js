import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useConfirmation } from '../../shared/components/ConfirmationProvider.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { showToast } from '../../shared/components/ToastHost.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useEnableLocation, useLocationStatus } from '../../shared/location/useLocation.js';
import { shadows, spacing } from '../../shared/theme/tokens.js';
import { calculateDistanceMeters, REGION_BOUNDS } from '../../shared/utils/geo.js';
import { useFocusedFix } from '../hooks/useFocusedFix.js';

const MAX_METERS_OUTSIDE_REGION = 10_000;

function calculateMetersOutsideRegion(position) {
  const { south, north, west, east } = REGION_BOUNDS;
  return calculateDistanceMeters(position, {
    lat: clamp(position.lat, south, north),
    lon: clamp(position.lon, west, east),
  });
}

/** Calls `onLocate(fix)` once there is a fix, asking for permission or explaining what is off. */
export function LocationButton({ bottom, onLocate }) {
  const { t } = useTranslation('map');
  const { formatKilometers } = useLocale();
  const status = useLocationStatus();
  const fix = useFocusedFix();
  const { canRequest, enableLocation } = useEnableLocation();
  const requestConfirmation = useConfirmation();
  const isAwaitingFixRef = useRef(false);

  function showFix() {
    isAwaitingFixRef.current = false;
    const meters = calculateMetersOutsideRegion(fix);
    if (meters <= MAX_METERS_OUTSIDE_REGION) {
      onLocate(fix);
    } else {
      const distance = formatKilometers(Math.round(meters / 1000));
      showToast({ message: t('location.outsideRegion', { distance }), tone: 'accent' });
    }
  }

  const showAwaitedFix = useEffectEvent(showFix);
  useEffect(() => {
    if (fix && isAwaitingFixRef.current) showAwaitedFix();
  }, [fix]);

  function confirmOpeningSettings() {
    return requestConfirmation({
      title: t(`location.${status}.title`),
      message: t(`location.${status}.message`),
      confirmLabel: t('location.openSettings'),
      cancelLabel: t('location.notNow'),
    });
  }

  async function handlePress() {
    isAwaitingFixRef.current = true;
    if (fix) {
      showFix();
    } else if (status === 'searching') {
      showToast({ message: t('location.searching'), tone: 'accent' });
    } else if (canRequest || (await confirmOpeningSettings())) {
      await enableLocation();
    }
  }

  return (
    <IconButton
      variant="primary"
      size={52}
      icon={fix ? 'navigate' : 'locate'}
      label={t('location.show')}
      onPress={handlePress}
      style={[styles.button, { bottom: bottom + spacing.page }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.gap, boxShadow: shadows.floating },
});
