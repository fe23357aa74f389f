import { useNavigation } from '@react-navigation/native';
import { Button } from '../../shared/components/Button.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { hasRouteKey, isFinished, isTracking } from '../utils/sessionState.js';

/** `routeType` is 'trails' or 'cruises', and the route must have a geometry. */
export function RouteTrackingButton({ routeType, routeId, style }) {
  const { t } = useTranslation('routeTracking');
  const navigation = useNavigation();
  const { routeTracking } = useRuntime();
  const routeKey = { routeType, routeId };
  const isActive = useRouteTracking((state) => hasRouteKey(state, routeKey) && isTracking(state));

  function openRouteTracking() {
    if (isFinished(routeTracking.store.getState())) {
      routeTracking.startSession(routeKey);
    }
    navigation.navigate('RouteTracking', routeKey, { pop: true });
  }

  return (
    <Button
      icon="navigate"
      label={t(isActive ? 'continue' : `follow.${routeType}`)}
      onPress={openRouteTracking}
      style={style}
    />
  );
}
