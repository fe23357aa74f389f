import { StyleSheet, View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { spacing } from '../../shared/theme/tokens.js';

export function NoteText({ text, numberOfLines }) {
  return (
    <View style={styles.note}>
      <Icon name="create-outline" size={18} color="warning" style={styles.icon} />
      <Text numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
