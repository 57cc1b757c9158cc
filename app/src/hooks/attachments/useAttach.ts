import { changesToAttach, type FileOutbox } from '@fmm/core';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useSaving } from '../useSaving';

/** Attaches prepared files, together with any changes that go `before` or `after` them: all or none. */
export function useAttach(): FileOutbox['attach'] {
  const { outbox } = useWorkspace();
  const saving = useSaving();
  return (...what) => saving(changesToAttach(...what), () => outbox.attach(...what));
}
