import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { useScrollDivider } from './useScrollDivider.js';

/** The scrolling part of a page, with the page's padding. Its children can fill the height. */
export function ScrollContent(scrollProps) {
  const { divider, dividerScrollProps } = useScrollDivider();
  return (
    <>
      {divider}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...dividerScrollProps}
        {...scrollProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.page, paddingTop: spacing.xs },
});
