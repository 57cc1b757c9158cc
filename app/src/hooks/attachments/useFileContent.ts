import { attachmentName, phrase, t, type Attachment } from '@fmm/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext';
import { shareFile } from '../../services/documents';
import { localFileOf, release } from '../../services/files/local-file';
import { download } from '../../services/files/transfer';
import type { Workspace } from '../../services/sync/workspace';

const NOT_UPLOADED = phrase('The file has not reached the server yet. It is still on the device that added it.');

const keyOf = ({ device }: Workspace, id: string) => ['attachment', device.state.view.actor.id, id];

const contentQuery = (workspace: Workspace, { id, uploadState }: Attachment) => ({
  queryKey: keyOf(workspace, id),
  queryFn: async () => {
    const held = await workspace.outbox.bytesOf(id).catch(() => undefined);
    if (!held && uploadState !== 'uploaded') throw new Error(t(NOT_UPLOADED));
    return held ?? download(id);
  },
  networkMode: 'always' as const,
  staleTime: Infinity,
  gcTime: 120_000,
  retry: false,
});

/** An attachment's bytes, from this device if it holds them and otherwise from the server. */
export function useFileContent(attachment: Attachment) {
  const workspace = useWorkspace();
  const offline = useSyncExternalStore(workspace.subscribe, () => workspace.status.offline);
  const client = useQueryClient();
  const { data, error, refetch } = useQuery(contentQuery(workspace, attachment));
  const { id, uploadState } = attachment;
  // What failed is tried again when the network returns or the file arrives.
  useEffect(() => {
    if (!offline && client.getQueryState(keyOf(workspace, id))?.status === 'error') void refetch();
  }, [offline, uploadState, id, client, workspace, refetch]);
  return { bytes: data, problem: error?.message, retry: () => refetch() };
}

/** An address from which the platform's viewers can read these bytes, for as long as the component lives. */
export function useFileAddress(bytes: Uint8Array | undefined, name: string, mime: string): string | undefined {
  const [shown, setShown] = useState<{ bytes: Uint8Array; uri: string }>();
  useEffect(() => {
    if (!bytes) return;
    const copy = localFileOf(bytes, name, mime);
    void copy.then(({ uri }) => setShown({ bytes, uri }));
    return () => void copy.then(release);
  }, [bytes, name, mime]);
  return shown?.bytes === bytes ? shown?.uri : undefined;
}

export function useShareAttachment(): (attachment: Attachment) => Promise<void> {
  const workspace = useWorkspace();
  const client = useQueryClient();
  return async (attachment) =>
    shareFile(
      attachmentName(attachment),
      await client.fetchQuery(contentQuery(workspace, attachment)),
      attachment.mime,
    );
}
