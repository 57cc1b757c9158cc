import type { FileOutbox, Saved } from '@fmm/core';
import { useWorkspace } from '../../context/WorkspaceContext';

const NOT_STORED = 'This device could not store the file. Free some space, or sync what is waiting, and try again.';

/** Attaches prepared files, together with any changes that go `before` or `after` them: all or none. */
export function useAttach(): FileOutbox['attach'] {
  const workspace = useWorkspace();
  return async (...what) => {
    const result = await workspace.outbox.attach(...what).catch((): Saved => ({ saved: false, reason: NOT_STORED }));
    if (result.saved) workspace.syncSoon();
    return result;
  };
}
