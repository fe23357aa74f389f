import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { Text } from './Text.js';

/** Shows guide text, in which line breaks separate paragraphs. */
export function Paragraphs({ text }) {
  return (
    <View style={styles.container}>
      {text.split(/\n+/).map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
});
