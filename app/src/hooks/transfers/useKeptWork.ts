import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';

/** Unfinished work that outlives a reload or a restart. The device keeps it for this person alone. */
type Kind = 'transfer-draft' | 'transfer-ticks';

const NOT_KEPT = "This device couldn't keep your work. Finish it before you close the app.";

/** All kept work of one kind as it stood when the screen came into view. Undefined until read. */
export function useKeptWork<Work>(kind: Kind): Work[] | undefined {
  const { notes } = useWorkspace();
  const [kept, setKept] = useState<Work[]>();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const read = async () =>
      (await notes.readAll()).filter(([key]) => key.startsWith(`${kind}:`)).map(([, text]) => JSON.parse(text) as Work);
    read().then(setKept, () => setKept([]));
  }, [notes, kind, focused]);
  return kept;
}

export function useWorkKeeper<Work extends { id: string }>(kind: Kind) {
  const { notes } = useWorkspace();
  const { toast } = useFeedback();
  return useMemo(
    () => ({
      keep: (work: Work) =>
        void notes.put([[`${kind}:${work.id}`, JSON.stringify(work)]]).catch(() => toast(NOT_KEPT, { failure: true })),
      drop: (id: string) => void notes.remove([`${kind}:${id}`]).catch(() => undefined),
    }),
    [notes, kind, toast],
  );
}
