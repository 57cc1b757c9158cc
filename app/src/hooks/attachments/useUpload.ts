import { coded, phrase, t, type Attachment, type HeldFile, type Message } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Action, BadgeLook, Optional } from '../../types/look';
import { useChanges } from '../useChanges';
import { useOutbox } from './useOutbox';

const LOOKS: Record<Attachment['uploadState'], Pick<BadgeLook, 'tone'> & { label: Message }> = {
  pending: { label: phrase('Pending'), tone: 'amber' },
  uploaded: { label: coded('upload.done', 'Uploaded'), tone: 'green' },
  failed: { label: coded('upload.failed', 'Failed'), tone: 'red' },
};

const HELD_STATES: Record<HeldFile['state'], Attachment['uploadState']> = {
  saving: 'pending',
  waiting: 'pending',
  failed: 'failed',
  sent: 'uploaded',
};

export interface UploadStatus {
  badge: BadgeLook;
  /** From 0 to 1 while this device is sending it. */
  progress: number | undefined;
  reason: string | undefined;
  actions: Optional<Action>;
}

/** How a file's upload stands. This device's own note is newer than the record, which may be out of sight. */
export function useUpload(id: string, recorded: Attachment['uploadState'] = 'pending'): UploadStatus {
  const workspace = useWorkspace();
  const { confirm } = useFeedback();
  const { allows, save } = useChanges();
  const held = useOutbox(({ files }) => files.find((file) => file.id === id));
  const progress = useOutbox(({ uploading }) => (uploading?.id === id ? uploading.fraction : undefined));
  const state = held && recorded !== 'uploaded' ? HELD_STATES[held.state] : recorded;
  const mayWithdraw = state !== 'uploaded' && allows(['attachment withdraw', id, {}]);

  const retry = async () => {
    await workspace.outbox.retry(id);
    void workspace.syncNow();
  };
  const discard = async () => {
    const message = t('It has not reached the server, and is removed from this device.');
    if (!(await confirm({ title: t('Discard this file?'), message, confirm: t('Discard'), danger: true }))) return;
    if (mayWithdraw) await save(['attachment withdraw', id, {}]);
    await workspace.outbox.forget(id);
  };
  const failedHere = held?.state === 'failed';
  return {
    badge: { ...LOOKS[state], label: t(LOOKS[state].label) },
    progress,
    reason:
      state === 'uploaded'
        ? undefined
        : (held?.reason ?? (state === 'failed' ? t('The server turned this file down') : undefined)),
    actions: [
      failedHere && { label: t('Retry'), icon: 'refresh', kind: 'primary', onPress: retry },
      (failedHere || mayWithdraw) &&
        progress === undefined && { label: t('Discard'), icon: 'trash-outline', onPress: discard },
    ],
  };
}
