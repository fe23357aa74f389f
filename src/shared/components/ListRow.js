import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A row with `icon` (a name) or `leading` (an element) before its text. With `onPress` it is a
 * button, and ends in a chevron unless `trailing` is given.
 */
export function ListRow({ title, subtitle, icon, leading, trailing, color, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="muted" />;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} color={color ?? 'accentText'} /> : leading}
      <View style={styles.text}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1, gap: 2 },
});
