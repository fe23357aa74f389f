import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/tokens.js';
import { useTheme } from '../theme/useTheme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TONES } from './tones.js';

const SIZES = {
  regular: { discSize: 88, iconSize: 40, gap: spacing.sm, maxTextWidth: 320 },
  compact: {
    discSize: 68,
    iconSize: 32,
    gap: spacing.xs,
    titleStyle: { fontSize: 22, lineHeight: 28 },
  },
};

/** A centred title and message below an icon. `size` is a key of `SIZES`, `tone` of `TONES`. */
export function IconHeading({ icon, title, message, size = 'regular', tone = 'accent' }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const { discSize, iconSize, gap, maxTextWidth, titleStyle } = SIZES[size];
  const discStyle = { width: discSize, height: discSize, backgroundColor: colors[background] };
  const textStyle = { maxWidth: maxTextWidth, textAlign: 'center' };
  return (
    <View style={[styles.container, { gap }]}>
      <View style={[styles.disc, discStyle]}>
        <Icon name={icon} size={iconSize} color={foreground} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={[textStyle, titleStyle]}>
        {title}
      </Text>
      <Text color="muted" style={textStyle}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
});
