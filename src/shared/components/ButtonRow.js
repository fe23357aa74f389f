import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';

/** The `style` of each button in a `ButtonRow`. */
export const ROW_BUTTON_STYLE = { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm };

/** Buttons that share the width, and wrap when their labels do not fit. */
export function ButtonRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
