import { View } from 'react-native';
import { radii, spacing } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';
import { Touchable } from './Touchable.js';

/** A button when it has `onPress`. `isFlush` removes the padding, for pictures and rows. */
export function Card({ isFlush, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.page, gap: spacing.gap },
}));
