import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens.js';

/** The scrolling part of a page, with the page's padding. Its children can fill the height. */
export function ScrollContent(scrollProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.page, paddingTop: spacing.xs },
});
