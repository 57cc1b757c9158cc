import { createContext, useCallback, useState, type ReactNode } from 'react';

type KeptSheet = (close: () => void) => ReactNode;

/** Hands the screen a sheet to go on showing. */
export const KeepSheet = createContext<((sheet: KeptSheet) => void) | null>(null);

/** Lies around every screen, and so outlives the part of it that opened a sheet, which goes when its record does. */
export function SheetKeeper({ children }: { children: ReactNode }) {
  const [kept, setKept] = useState<{ sheet: KeptSheet }>();
  const keep = useCallback((sheet: KeptSheet) => setKept({ sheet }), []);
  return (
    <KeepSheet value={keep}>
      {children}
      {kept?.sheet(() => setKept(undefined))}
    </KeepSheet>
  );
}
