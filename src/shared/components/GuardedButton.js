import { useEffect, useState } from 'react';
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

  return <Button disabled={!isEnabled} onPress={handlePress} {...buttonProps} />;
}
