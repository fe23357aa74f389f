import { View } from 'react-native';
import { radii, shadows } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useTrackingStatus } from '../hooks/useRouteTracking.js';
import { NextPlaneRow } from './NextPlaneRow.js';
import { NextWaypointRow } from './NextWaypointRow.js';
import { StatusRow } from './StatusRow.js';

/** Lies over the map, and shows what comes next or else why it cannot. */
export function TrackingBanner({ route }) {
  const styles = useStyles();
  const status = useTrackingStatus();
  return (
    <View style={styles.shadow}>
      <View style={styles.banner}>
        {status === 'onRoute' ? (
          <>
            <NextWaypointRow route={route} />
            <NextPlaneRow route={route} />
          </>
        ) : (
          <StatusRow route={route} status={status} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shadow: { borderRadius: radii.card, boxShadow: shadows.floating },
  banner: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
}));
