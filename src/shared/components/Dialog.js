import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';
import { Text } from './Text.js';

/** A modal card; mount it to show it. Toasts lie beneath it, so it shows its own errors. */
export function Dialog({ title, message, onDismiss, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[styles.card, { marginTop: top + spacing.sm, marginBottom: bottom + spacing.sm }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="muted" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.xs },
  content: { gap: spacing.gap, padding: 20 },
}));
