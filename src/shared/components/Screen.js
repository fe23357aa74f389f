import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/useTheme.js';
import { FontScaleLimit } from './FontScaleLimit.js';
import { Footer } from './Footer.js';
import { ScrollContent } from './ScrollContent.js';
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
        {isScrollable ? <ScrollContent {...scrollProps}>{children}</ScrollContent> : children}
        {footer && <Footer>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
