import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button.js';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores the rest of a double tap that began on it, or on the button that it replaces. */
export function GuardedButton({ onPress, ...buttonProps }) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    if (isEnabled) return undefined;
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);

  function handlePress() {
    setIsEnabled(false);
    onPress();
  }

  return (
    <Button disabled={!isEnabled} onPress={handlePress} style={styles.undimmed} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  // Dimming for so short an interval would look like a flicker.
  undimmed: { opacity: 1 },
});
