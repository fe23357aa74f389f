import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Button } from './Button.js';
import { IconHeading } from './IconHeading.js';

/** Says why there is nothing to show, and what to do. `action` is a `Button`'s props. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconHeading icon={icon} title={title} message={message} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  action: { marginTop: spacing.sm + spacing.gap, paddingHorizontal: spacing.lg },
});
