import { useEffect, useState } from 'react';
import { Button } from '../../../shared/components/Button.js';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** A button that appears where another was just pressed, and ignores the rest of a double tap. */
export function GuardedButton(buttonProps) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button disabled={!isEnabled} {...buttonProps} />;
}
