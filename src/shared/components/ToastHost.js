import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { InverseTheme } from '../theme/InverseTheme.js';
import { radii, shadows, spacing } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';
import { Button } from './Button.js';
import { FontScaleLimit } from './FontScaleLimit.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useToastClearance } from './ToastObstacle.js';
import { TONES } from './tones.js';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Shows a short notice. `tone` is a key of `TONES`, and `action` is `{ label, onPress }`. */
export function showToast({ message, tone = 'success', action }) {
  Toast.show({
    type: 'notice',
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { message, tone, action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, tone, action }) {
  const styles = useStyles();
  // The library reads `bottomOffset` only when a toast appears, while bars come and go beneath it.
  const clearance = useToastClearance();

  function handleActionPress() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={[styles.toast, { marginBottom: clearance }]}>
      <Icon name={TONES[tone].icon} color={TONES[tone].foreground} />
      <Text variant="strong" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" label={action.label} onPress={handleActionPress} />}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still reach its action.
const TOAST_TYPES = { notice: ({ props, isVisible }) => isVisible && <ToastCard {...props} /> };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <InverseTheme>
      <FontScaleLimit>
        <Toast
          type="notice"
          config={TOAST_TYPES}
          position="bottom"
          bottomOffset={bottom + spacing.gap}
        />
      </FontScaleLimit>
    </InverseTheme>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.page,
    paddingLeft: spacing.page,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, fontSize: 15, paddingHorizontal: spacing.gap, paddingVertical: 14 },
}));
