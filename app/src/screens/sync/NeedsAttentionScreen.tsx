import { counted, type QueuedOp } from '@fmm/core';
import { UploadCard } from '../../components/attachments/UploadCard';
import { PageFrame } from '../../components/frames/PageFrame';
import { QueuedOpCard } from '../../components/sync/QueuedOpCard';
import { ButtonRow } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { EmptyState } from '../../components/ui/EmptyState';
import { ShortList } from '../../components/ui/ShortList';
import { Heading } from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { useUnsentFiles } from '../../hooks/attachments/useOutbox';
import { useMoveAnyway } from '../../hooks/assets/useMoveAnyway';
import { useAttention } from '../../hooks/sync/useAttention';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import type { Action } from '../../types/look';

const keysOf = (entries: readonly QueuedOp[]): string[] => entries.map(({ key }) => key);

export function NeedsAttentionScreen() {
  const { problems, waiting, held, retry, discard } = useAttention();
  const { offline, problem, pending, attention, syncNow } = useSyncStatus();
  const files = useUnsentFiles();
  const { confirm } = useFeedback();
  const moveAnyway = useMoveAnyway();
  const failed = problems.filter(({ state }) => state === 'failed');
  const noticed = problems.filter(({ state }) => state === 'noticed');
  const unsaved = problems.filter(({ state }) => state !== 'noticed');

  const giveUp = async (entries: QueuedOp[]) => {
    const question = {
      title: entries.length > 1 ? `Discard ${counted(entries.length, 'change')}?` : 'Discard this change?',
      message: "What you typed can't be brought back.",
      confirm: 'Discard',
      danger: true,
    };
    if (await confirm(question)) await discard(...keysOf(entries));
  };
  const actionsFor = (entry: QueuedOp): Action[] => {
    return entry.state === 'noticed'
      ? [{ label: 'Got it', onPress: () => discard(entry.key) }]
      : [
          moveAnyway(entry) ?? { label: 'Retry', icon: 'refresh', kind: 'primary', onPress: () => retry(entry.key) },
          { label: 'Discard', icon: 'trash-outline', onPress: () => giveUp([entry]) },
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
      <ButtonRow
        actions={[
          failed.length > 1 && {
            label: `Retry all ${counted(failed.length, 'failed change')}`,
            icon: 'refresh',
            kind: 'primary',
            onPress: () => retry(...keysOf(failed)),
          },
          noticed.length > 1 && {
            label: `Clear all ${counted(noticed.length, 'notice')}`,
            onPress: () => discard(...keysOf(noticed)),
          },
          unsaved.length > 1 && {
            label: `Discard all ${counted(unsaved.length, 'change')}`,
            icon: 'trash-outline',
            onPress: () => giveUp(unsaved),
          },
        ]}
      />
      <ShortList items={problems}>
        {(entry) => <QueuedOpCard key={entry.key} entry={entry} actions={actionsFor(entry)} />}
      </ShortList>
      <ShortList items={files.failed}>{(file) => <UploadCard key={file.id} file={file} />}</ShortList>
      {pending > 0 && <Heading>{counted(pending, 'change')} waiting to be sent</Heading>}
      <ShortList items={files.waiting}>{(file) => <UploadCard key={file.id} file={file} />}</ShortList>
      <ShortList items={waiting}>
        {(entry) => (
          <QueuedOpCard
            key={entry.key}
            entry={entry}
            note={held.has(entry.key) && 'It waits for a change above that it builds on.'}
          />
        )}
      </ShortList>
    </PageFrame>
  );
}
