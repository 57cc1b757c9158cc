import { compareKeys, type TransferEnds } from '@fmm/core';
import { useEffect, useMemo, useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';

const PREFIX = 'transfer-draft:';

export interface TransferDraft {
  /** The id that the transfer will have. */
  id: string;
  values: TransferEnds;
  assetIds: readonly string[];
}

/** This person's unsent transfers as they stood when the screen opened, the latest first. Undefined until read. */
export function useTransferDrafts(): TransferDraft[] | undefined {
  const { notes, device } = useWorkspace();
  const [drafts, setDrafts] = useState<TransferDraft[]>();
  useEffect(() => {
    const read = async () =>
      (await notes.readAll())
        .filter(([key]) => key.startsWith(PREFIX))
        .map(([, text]) => JSON.parse(text) as TransferDraft)
        // The app may have been closed between sending a transfer and dropping its draft.
        .filter(({ id }) => !device.state.view.get('transfer', id))
        .sort((a, b) => compareKeys(b.id, a.id));
    read().then(setDrafts, () => setDrafts([]));
  }, [notes, device]);
  return drafts;
}

/** Keeps a transfer on the device for as long as it has assets on it. */
export function useDraftKeeper(id: string) {
  const { notes } = useWorkspace();
  const { toast } = useFeedback();
  return useMemo(() => {
    const warn = () =>
      toast("This device couldn't keep the draft. Send it before you close the app.", { failure: true });
    const drop = () => void notes.remove([PREFIX + id]).catch(() => undefined);
    const keep = (values: TransferEnds, assetIds: readonly string[]): void => {
      if (assetIds.length === 0) drop();
      else notes.put([[PREFIX + id, JSON.stringify({ id, values, assetIds })]]).catch(warn);
    };
    return { keep, drop };
  }, [notes, id, toast]);
}
