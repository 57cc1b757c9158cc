import { useEffect } from 'react';

// eslint-disable-next-line no-restricted-syntax -- the names of keys
export const SEARCH_SHORTCUT: string | undefined = /Mac|iPad/.test(navigator.userAgent) ? '⌘K' : 'Ctrl K';

/** A hand scanner's keys come closer together than this. */
const SCANNER_GAP_MS = 100;

/** Ctrl+K or Cmd+K, and "/" outside a field. An open sheet keeps its keys: it would lie over whatever was found. */
export function useSearchShortcut(open: () => void): void {
  useEffect(() => {
    let typedAt = -Infinity;
    const listen = (event: KeyboardEvent) => {
      // Autofill sends an event without a key. Some layouts reach "/" by AltGr, which is Ctrl and Alt together.
      const { key = '', target, ctrlKey, metaKey, altKey, shiftKey, timeStamp } = event;
      const isInCode = timeStamp - typedAt < SCANNER_GAP_MS;
      const isText = key.length === 1 && !metaKey && ctrlKey === altKey;
      const isLoose = isText && !(target as Element).closest('input, textarea, select');
      if (isLoose && key !== '/') typedAt = timeStamp;
      const isChord = key.toLowerCase() === 'k' && (ctrlKey || metaKey) && !altKey && !shiftKey;
      if (!isChord && !(isLoose && key === '/' && !isInCode)) return;
      event.preventDefault();
      if (!document.querySelector('[aria-modal="true"]')) open();
    };
    addEventListener('keydown', listen, true);
    return () => removeEventListener('keydown', listen, true);
  }, [open]);
}
