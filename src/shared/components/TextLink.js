import { StyleSheet } from 'react-native';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A button that looks like a link, and lines up with the text around it. */
export function TextLink({ label, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      <Text variant="label" color="accentText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  label: { fontSize: 15, lineHeight: 20 },
});
