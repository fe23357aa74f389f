import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../../content/Artwork.js';
import { useQuestRouteKey } from '../../../routeTracking/hooks/useRouteQuest.js';
import { Badge } from '../../../shared/components/Badge.js';
import { Card } from '../../../shared/components/Card.js';
import { Icon } from '../../../shared/components/Icon.js';
import { Text } from '../../../shared/components/Text.js';
import { Touchable } from '../../../shared/components/Touchable.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { createThemedStyles } from '../../../shared/theme/useTheme.js';
import { StopMap } from './StopMap.js';
import { StopSummary } from './StopSummary.js';

function CardAction({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={17} color="accentText" />
      <Text variant="label" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

/** The current stop: its picture or map, which takes any spare height, its hint and distance. */
export function StopCard({ attempt }) {
  const { t } = useTranslation('quests');
  const styles = useStyles();
  const navigation = useNavigation();
  const { quest, current_stop: stopIndex } = attempt;
  const stop = quest.stops[stopIndex];
  const routeKey = useQuestRouteKey(quest);
  const [isMapShown, setIsMapShown] = useState(stop.task_type === 'arrive');

  return (
    <Card isFlush style={styles.card}>
      <View style={[styles.picture, isMapShown && styles.map]}>
        {isMapShown ? (
          <StopMap quest={quest} stopIndex={stopIndex} style={StyleSheet.absoluteFill} />
        ) : (
          <Artwork name={stop.artwork} style={StyleSheet.absoluteFill} />
        )}
        {isMapShown && stop.is_approximate && (
          <Badge tone="overlay" label={t('play.approximate')} style={styles.mapNote} />
        )}
      </View>
      <StopSummary attempt={attempt} />
      <View style={styles.actions}>
        <CardAction
          icon={isMapShown ? 'image-outline' : 'map-outline'}
          label={t(isMapShown ? 'play.picture' : 'play.map')}
          onPress={() => setIsMapShown(!isMapShown)}
        />
        <CardAction
          icon="book-outline"
          label={t('play.place')}
          onPress={() => navigation.push('Poi', { id: stop.object_id })}
        />
        <CardAction
          icon="navigate-outline"
          label={t('play.follow')}
          onPress={() => navigation.navigate('RouteTracking', routeKey)}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 110 },
  map: { minHeight: 180 },
  mapNote: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
  },
}));
