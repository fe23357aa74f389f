import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens.js';
import { createThemedStyles } from '../theme/useTheme.js';
import { FontScaleLimit } from './FontScaleLimit.js';
import { Footer } from './Footer.js';
import { useBottomInset } from './useBottomInset.js';

/**
 * A page that clears the safe areas and the keyboard. `header` and `footer` stay fixed while
 * `children` scroll. A screen with its own virtualised list sets `isScrollable` to false.
 */
export function Screen({ header, footer, isScrollable = true, scrollProps, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottomInset }]}>
        <FontScaleLimit>{header}</FontScaleLimit>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <Footer>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    padding: spacing.page,
    paddingTop: spacing.xs,
  },
}));
