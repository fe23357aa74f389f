import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useRouteRecord } from '../../content/useContent.js';
import { OverviewMap } from '../../map/components/OverviewMap.js';
import { Card } from '../../shared/components/Card.js';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { getFillColor, MIN_TOUCH_SIZE, radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme.js';

const PREVIEW_TRAIL_ID = 'elblag-buczyniec';
const PREVIEW_BOUNDS = { south: 53.955, north: 54.185, west: 19.36, east: 19.68 };

export function MapPreview() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const theme = useTheme();
  const trail = useRouteRecord('trails', PREVIEW_TRAIL_ID).data;
  const lines = trail && [
    { id: trail.id, geometry: trail.geometry, color: theme.colors.accentText },
  ];
  const dots = [...(trail?.poisById.values() ?? [])]
    .filter((poi) => poi.is_inclined_plane)
    .map((plane) => ({ ...plane, color: getFillColor('orange') }));
  return (
    <Card isFlush style={styles.card}>
      <OverviewMap
        bounds={PREVIEW_BOUNDS}
        colorScheme={theme.name}
        lines={lines ?? []}
        dots={dots}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label={`${t('map.title')}, ${t('map.subtitle')}`}
        onPress={() => navigation.navigate('MapTab')}
        style={styles.button}
      >
        <View style={styles.text}>
          <FontScaleLimit>
            <Text variant="heading">{t('map.title')}</Text>
            <Text variant="caption" color="muted">
              {t('map.subtitle')}
            </Text>
          </FontScaleLimit>
        </View>
        <View style={styles.expandIcon}>
          <Icon name="expand" size={20} color="onFill" />
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { height: 220, borderRadius: radii.chip },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  // The route ends in the right half.
  text: { maxWidth: '62%', padding: 14 },
  expandIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.gap,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
}));
