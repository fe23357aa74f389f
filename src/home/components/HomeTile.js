import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../shared/components/Card.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { Text } from '../../shared/components/Text.js';

const MIN_TILE_WIDTH = 130;

/** One of Home's two-column cards; large text puts each on its own row. `status` is live state. */
export function HomeTile({ icon, hue, title, status, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      aria-label={`${title}, ${status}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale) }]}
    >
      <IconTile icon={icon} hue={hue} size={32} />
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {status}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 14, paddingVertical: 10, gap: 6 },
});
