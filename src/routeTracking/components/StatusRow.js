import { Notice } from '../../shared/components/Notice.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useLinks } from '../../shared/links/useLinks.js';
import { useEnableLocation } from '../../shared/location/useLocation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { getPositionAtKm } from '../utils/routeLine.js';
import { getStartDestination } from '../utils/routeProgress.js';

const APPEARANCES = {
  undetermined: { tone: 'accent', icon: 'locate' },
  denied: { tone: 'warning', icon: 'locate' },
  off: { tone: 'warning', icon: 'locate' },
  approximate: { tone: 'warning', icon: 'locate' },
  searching: { tone: 'accent', icon: 'radio-outline' },
  far: { tone: 'accent', icon: 'compass' },
  offTrail: { tone: 'danger', icon: 'warning' },
  finished: { tone: 'success', icon: 'flag' },
};

function measureStatusMeters(route, status, { fix, tracker }) {
  if (!fix) return 0;
  if (status === 'offTrail') return (tracker.samples.at(-1)?.offsetKm ?? 0) * 1000;
  return status === 'far' ? calculateDistanceMeters(fix, getPositionAtKm(route.line, 0)) : 0;
}

function useStatusAction(route, status) {
  const { t } = useTranslation('routeTracking');
  const { routeTracking } = useRuntime();
  const { openDirections } = useLinks();
  const { canRequest, enableLocation } = useEnableLocation();
  const locationAction = {
    label: t(canRequest ? 'allowLocation' : 'openSettings'),
    onPress: enableLocation,
  };
  const actions = {
    undetermined: locationAction,
    denied: locationAction,
    off: locationAction,
    approximate: locationAction,
    far: {
      label: t('directionsToStart'),
      onPress: () => openDirections(getStartDestination(route)),
    },
    finished: {
      label: t(route.line.isLoop || route.isOutAndBack ? 'followAgain' : 'followBack'),
      onPress: () => routeTracking.startSession(routeTracking.store.getState().routeKey),
    },
  };
  return actions[status];
}

/** Explains any `status` but 'onRoute', and offers the action that resolves it. */
export function StatusRow({ route, status }) {
  const { t } = useTranslation('routeTracking');
  const { formatDistance } = useLocale();
  const action = useStatusAction(route, status);
  const distance = useRouteTracking((state) =>
    formatDistance(measureStatusMeters(route, status, state)),
  );
  return (
    <Notice
      {...APPEARANCES[status]}
      title={t(`status.${status}.title`)}
      message={t(`status.${status}.message`, { distance })}
      action={action}
    />
  );
}
