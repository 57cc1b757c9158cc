import { counted, type QueuedOp } from '@fmm/core';
import { UploadCard } from '../../components/attachments/UploadCard';
import { PageFrame } from '../../components/frames/PageFrame';
import { QueuedOpCard } from '../../components/sync/QueuedOpCard';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { EmptyState } from '../../components/ui/EmptyState';
import { Heading, Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { useUnsentFiles } from '../../hooks/attachments/useOutbox';
import { useMoveAnyway } from '../../hooks/assets/useMoveAnyway';
import { useAttention } from '../../hooks/sync/useAttention';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import type { Action } from '../../types/look';

const SHOWN = 30;

export function NeedsAttentionScreen() {
  const { problems, waiting, held, retry, discard } = useAttention();
  const { offline, problem, pending, attention, syncNow } = useSyncStatus();
  const files = useUnsentFiles();
  const { confirm } = useFeedback();
  const moveAnyway = useMoveAnyway();
  const failed = problems.filter(({ state }) => state === 'failed');

  const giveUp = async (key: string) => {
    const question = {
      title: 'Discard this change?',
      message: "What you typed for it can't be brought back.",
      confirm: 'Discard',
      danger: true,
    };
    if (await confirm(question)) await discard(key);
  };
  const actionsFor = (entry: QueuedOp): Action[] => {
    const { key, state } = entry;
    return state === 'noticed'
      ? [{ label: 'Got it', onPress: () => discard(key) }]
      : [
          moveAnyway(entry) ?? { label: 'Retry', icon: 'refresh', kind: 'primary', onPress: () => retry(key) },
          { label: 'Discard', icon: 'trash-outline', onPress: () => giveUp(key) },
        ];
  };

  return (
    <PageFrame
      title="Needs attention"
      subtitle="Changes that the server has not taken as you made them"
      tools={[{ label: 'Sync now', icon: 'sync', onPress: syncNow }]}
    >
      {offline && (
        <Callout tone="amber">
          You are offline. Your changes are safe on this device, and are sent when the connection returns.
        </Callout>
      )}
      {!!problem && <Callout tone="amber">{problem}</Callout>}
      {attention + pending === 0 && (
        <EmptyState
          icon="checkmark-done"
          title="All clear"
          message="Every change from this device has reached the server."
        />
      )}
      {failed.length > 1 && (
        <Button
          kind="primary"
          icon="refresh"
          label={`Retry all ${failed.length} failed changes`}
          onPress={() => retry(...failed.map(({ key }) => key))}
        />
      )}
      {problems.slice(0, SHOWN).map((entry) => (
        <QueuedOpCard key={entry.key} entry={entry} actions={actionsFor(entry)} />
      ))}
      {problems.length > SHOWN && (
        <Text tone="secondary">{problems.length - SHOWN} more will show as you clear these.</Text>
      )}
      {files.failed.slice(0, SHOWN).map((file) => (
        <UploadCard key={file.id} file={file} />
      ))}
      {pending > 0 && <Heading>{counted(pending, 'change')} waiting to be sent</Heading>}
      {files.waiting.slice(0, SHOWN).map((file) => (
        <UploadCard key={file.id} file={file} />
      ))}
      {waiting.slice(0, SHOWN).map((entry) => (
        <QueuedOpCard
          key={entry.key}
          entry={entry}
          note={held.has(entry.key) && 'It waits for a change above that it builds on.'}
        />
      ))}
    </PageFrame>
  );
}
