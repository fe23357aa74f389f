import { View } from 'react-native';
import { radii, spacing } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Says why there is nothing to show, and what to do. `action` is a `Button`'s props. */
export function EmptyState({ icon, title, message, action }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <Icon name={icon} size={40} color="accentText" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  halo: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accentSurface,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: spacing.gap, paddingHorizontal: spacing.lg },
}));
