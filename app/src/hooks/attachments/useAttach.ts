import type { FileOutbox } from '@fmm/core';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useSaving } from '../useSaving';

/** Attaches prepared files, together with any changes that go `before` or `after` them: all or none. */
export function useAttach(): FileOutbox['attach'] {
  const { outbox } = useWorkspace();
  const saving = useSaving();
  return (parent, files, changes) =>
    saving([...(changes?.before ?? []), ...(changes?.after ?? [])], () => outbox.attach(parent, files, changes));
}
