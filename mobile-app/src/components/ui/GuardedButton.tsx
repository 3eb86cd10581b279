import { useEffect, useState, type ComponentProps } from 'react';
import { Button } from './Button';

export const DOUBLE_TAP_INTERVAL_MS = 600;

/** For an irreversible action that appears under the finger: it ignores a double tap's second half. */
export function GuardedButton(props: ComponentProps<typeof Button>) {
  const [ignoresPresses, setIgnoresPresses] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIgnoresPresses(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Button ignoresPresses={ignoresPresses} {...props} />;
}
