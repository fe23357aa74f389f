import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { getFillColor, radii } from '../../shared/theme/tokens.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { useUpcomingDistances, useWaypointStates } from '../hooks/useWaypointDistances.js';

const HUE_BY_STATE = { active: 'orange', done: 'green' };

const WaypointRow = memo(function WaypointRow({ waypoint, state, distance }) {
  const { localize } = useLocale();
  const navigation = useNavigation();
  const backgroundColor = getFillColor(HUE_BY_STATE[state] ?? 'blue');
  const distanceText = distance && (
    <Text variant="label" color="muted">
      {distance}
    </Text>
  );
  return (
    <ListRow
      title={localize(waypoint.poi, 'title')}
      subtitle={localize(waypoint.poi, 'type')}
      leading={
        <View style={[styles.number, { backgroundColor }]}>
          <Text variant="label" color="onFill" maxFontSizeMultiplier={1.3}>
            {waypoint.number}
          </Text>
        </View>
      }
      trailing={state === 'done' ? <Icon name="checkmark" color="success" /> : distanceText}
      onPress={() => navigation.navigate('Poi', { id: waypoint.id })}
    />
  );
});

/** Every poi of the route in travel order, with the numbers and colours of the map's markers. */
export function WaypointList({ route }) {
  const { t } = useTranslation('routeTracking');
  const states = useWaypointStates(route);
  const distances = useUpcomingDistances(route);
  const isReversed = useRouteTracking((state) => state.tracker.progress?.direction === -1);
  const rows = route.waypoints.map((waypoint, index) => (
    <WaypointRow
      key={waypoint.id}
      waypoint={waypoint}
      state={states[index]}
      distance={distances?.[waypoint.id]}
    />
  ));
  return (
    <Section title={t('places')}>
      <RowGroup>{isReversed ? rows.reverse() : rows}</RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
