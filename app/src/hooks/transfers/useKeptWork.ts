import { phrase, t } from '@fmm/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';

/** Unfinished work that outlives a reload or a restart. The device keeps it for this person alone. */
type Kind = 'transfer-draft' | 'transfer-ticks';

const NOT_KEPT = phrase("This device couldn't keep your work. Finish it before you close the app.");

/** All kept work of one kind as it stood when the screen came into view. Undefined until read. */
export function useKeptWork<Work>(kind: Kind): Work[] | undefined {
  const { notes } = useWorkspace();
  // Held as one text, so that finding nothing new doesn't draw the screen again.
  const [kept, setKept] = useState<string>();
  useFocusEffect(
    useCallback(() => {
      const read = async () =>
        (await notes.readAll()).filter(([key]) => key.startsWith(`${kind}:`)).map(([, text]) => text);
      read().then(
        (texts) => setKept(`[${texts.join()}]`),
        () => setKept('[]'),
      );
    }, [notes, kind]),
  );
  return useMemo(() => (kept === undefined ? undefined : (JSON.parse(kept) as Work[])), [kept]);
}

export function useWorkKeeper<Work extends { id: string }>(kind: Kind) {
  const { notes } = useWorkspace();
  const { toast } = useFeedback();
  return useMemo(
    () => ({
      keep: (work: Work) =>
        void notes
          .put([[`${kind}:${work.id}`, JSON.stringify(work)]])
          .catch(() => toast(t(NOT_KEPT), { failure: true })),
      drop: (id: string) => void notes.remove([`${kind}:${id}`]).catch(() => undefined),
    }),
    [notes, kind, toast],
  );
}
