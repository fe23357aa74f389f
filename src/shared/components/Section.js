import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Text } from './Text.js';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, marginTop: spacing.gap },
});
