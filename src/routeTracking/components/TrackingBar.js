import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useRouteTracking, useTrackingStatus } from '../hooks/useRouteTracking.js';
import { useNextWaypoint } from '../hooks/useWaypointDistances.js';

function BarText(textProps) {
  return <Text color="onFill" numberOfLines={1} {...textProps} />;
}

function ActiveBar({ route, routeKey }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useTrackingStatus();
  const next = useNextWaypoint(route);
  const isOnRoute = status === 'onRoute' && next !== null;
  const isOffTrail = status === 'offTrail';
  const routeTitle = localize(route.record, route.titleField);

  function getWaypointTitle({ poi }) {
    return poi ? localize(poi, 'title') : t('routeEnd');
  }

  const headline = isOnRoute ? getWaypointTitle(next) : t(`status.${status}.title`);
  const summary = [headline, routeTitle, isOnRoute && next.distance].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={t('returnToRoute', { summary })}
      onPress={() => navigation.navigate('RouteTracking', routeKey, { pop: true })}
      style={[styles.bar, isOffTrail && styles.alert]}
    >
      <Icon name={isOffTrail ? 'warning' : 'navigate'} color="onFill" />
      <View style={styles.texts}>
        <BarText variant="strong" style={styles.title}>
          {headline}
        </BarText>
        <BarText variant="caption">{routeTitle}</BarText>
      </View>
      {isOnRoute && <BarText variant="strong">{next.distance}</BarText>}
      <Icon name="chevron-up" size={18} color="onFill" />
    </Touchable>
  );
}

/** Returns to the tracked route from any tab. */
export function TrackingBar() {
  const { route, routeKey } = useRouteTracking(({ route, routeKey }) => ({ route, routeKey }));
  return route && <ActiveBar route={route} routeKey={routeKey} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
    backgroundColor: colors.accent,
  },
  alert: { backgroundColor: colors.dangerFill },
  texts: { flex: 1 },
  title: { fontSize: 15, lineHeight: 20 },
}));
