import { useEffect, useEffectEvent, useState } from 'react';

/** Shows a change of text at once, and passes it on to the text's keeper once it has stood for a while. */
export function useDraftText(kept: string, keep: (text: string) => void, ms: number): [string, (text: string) => void] {
  const [draft, setDraft] = useState<string>();
  if (draft === kept) setDraft(undefined);
  const passOn = useEffectEvent(keep);
  useEffect(() => {
    if (draft === undefined) return;
    const timer = setTimeout(() => passOn(draft), ms);
    return () => clearTimeout(timer);
  }, [draft, ms]);
  return [draft ?? kept, setDraft];
}
