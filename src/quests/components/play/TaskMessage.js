import { StyleSheet } from 'react-native';
import { Text } from '../../../shared/components/Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';

/** A line beside a task's control, which a screen reader also says. */
export function TaskMessage({ message, color }) {
  useAnnouncement(message);
  return (
    <Text variant="label" color={color} style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
