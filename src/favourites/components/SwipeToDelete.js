import { useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';

const ACTION_WIDTH = 104;

/**
 * Calls `onDelete(onFailure)` after a swipe to the left; `onFailure` moves the row back.
 * `children(isSwiping)` disables its controls, so that the end of a swipe is not also a press.
 */
export function SwipeToDelete({ onDelete, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => onDelete(() => swipeableRef.current?.close())}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash" color="onFill" />
          <Text variant="label" color="onFill">
            {t('delete')}
          </Text>
        </View>
      )}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderRadius: radii.card },
  action: {
    width: ACTION_WIDTH - spacing.sm,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
}));
