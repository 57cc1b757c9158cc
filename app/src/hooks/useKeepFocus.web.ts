import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Brings the keyboard and a screen reader to a part of the page as it is shown, or back to where they were in it. */
export function useKeepFocus(shown: boolean): RefObject<View | null> {
  const part = useRef<View>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    const element = part.current as unknown as HTMLElement | null;
    if (!shown || !element) return;
    const cameFrom = document.activeElement as HTMLElement | null;
    element.tabIndex = -1;
    // The arrow keys go on working in a table while its records open beside it.
    const besideTable = element.closest('[role=main]')?.contains(cameFrom?.closest('[role=grid]') ?? null);
    if (!element.contains(cameFrom) && !besideTable && !cameFrom?.closest('[aria-modal]'))
      (lastFocused.current?.isConnected ? lastFocused.current : element).focus({ preventScroll: true });
    const remember = ({ target }: FocusEvent) => void (lastFocused.current = target as HTMLElement);
    element.addEventListener('focusin', remember);
    return () => {
      element.removeEventListener('focusin', remember);
      // A pane that closes takes the focus with it.
      if (!element.isConnected && document.activeElement === document.body) cameFrom?.focus({ preventScroll: true });
    };
  }, [shown]);
  return part;
}
