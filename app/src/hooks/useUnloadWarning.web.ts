import { useEffect } from 'react';

/** Makes the browser ask before its tab is closed or reloaded. */
export function useUnloadWarning(active: boolean): void {
  useEffect(() => {
    const ask = (event: Event) => event.preventDefault();
    if (active) addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [active]);
}
