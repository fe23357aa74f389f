import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';
import { FontScaleLimit } from './FontScaleLimit.js';
import { Text } from './Text.js';

const CARD_PADDING = 20;

/**
 * A modal card; mount it to show it. `actions` stay in view while the text and `children` scroll.
 * Toasts lie beneath it, so it shows its own errors.
 */
export function Dialog({ title, message, actions, onDismiss, children }) {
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
          <ScrollView
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {Boolean(message) && <Text color="muted">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <FontScaleLimit>{actions}</FontScaleLimit>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.gap, padding: CARD_PADDING, paddingBottom: spacing.sm },
  actions: { gap: spacing.gap, padding: CARD_PADDING, paddingTop: spacing.sm },
}));
