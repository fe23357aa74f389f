import { Pressable, StyleSheet } from 'react-native';

/** A marker's name starts with the number that it shows, so that voice control finds it. */
export function formatMarkerName({ label, title }) {
  return [label, title].filter(Boolean).join(', ');
}

/** Gives a map symbol a name and a 44 pt target. Without `onPress` it shows the symbol alone. */
export function SymbolButton({ label, isSelected, onPress, children }) {
  if (!onPress) return children;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
