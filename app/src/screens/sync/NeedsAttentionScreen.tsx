import { t, type Cause, type QueuedOp } from '@fmm/core';
import { useState } from 'react';
import { UploadCard } from '../../components/attachments/UploadCard';
import { PageFrame } from '../../components/frames/PageFrame';
import { AmendSheet } from '../../components/sync/AmendSheet';
import { CauseCard } from '../../components/sync/CauseCard';
import { ChangeDetails } from '../../components/sync/ChangeDetails';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ShortList } from '../../components/ui/ShortList';
import { Heading } from '../../components/ui/Text';
import { useUnsentFiles } from '../../hooks/attachments/useOutbox';
import { useAttention } from '../../hooks/sync/useAttention';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';

const entriesOf = (causes: readonly Cause[]): QueuedOp[] => causes.flatMap(({ entries }) => entries);

export function NeedsAttentionScreen() {
  const { causes, waiting, isKeptBack, discard, giveUp } = useAttention();
  const { offline, problem, pending, attention, syncNow } = useSyncStatus();
  const files = useUnsentFiles();
  const [editing, setEditing] = useState<QueuedOp | null>(null);
  const notices = causes.filter(({ kind }) => kind === 'noticed');
  const unsaved = causes.filter(({ kind }) => kind !== 'noticed');
  const toBeSent = waiting.length + files.waiting.length;
  const card = (cause: Cause) => <CauseCard key={cause.entries[0]?.key} cause={cause} onEdit={setEditing} />;

  return (
    <PageFrame
      title={t('Needs attention')}
      subtitle={t('Changes that the server has not taken as you made them')}
      tools={[{ label: t('Sync now'), icon: 'sync', onPress: syncNow }]}
    >
      {offline && (
        <Callout tone="amber">
          {t('You are offline. Your changes are safe on this device, and are sent when the connection returns.')}
        </Callout>
      )}
      {!!problem && <Callout tone="amber">{problem}</Callout>}
      {attention + pending + notices.length === 0 && (
        <EmptyState
          icon="checkmark-done"
          title={t('All clear')}
          message={t('Every change from this device has reached the server.')}
        />
      )}
      <ButtonRow
        actions={[
          notices.length > 1 && {
            label: t('Clear all {count, number} notes', { count: notices.length }),
            onPress: () => discard(...entriesOf(notices).map(({ key }) => key)),
          },
          unsaved.length > 1 && {
            label: t('Discard all {count, number} changes', { count: entriesOf(unsaved).length }),
            icon: 'trash-outline',
            onPress: () => giveUp(entriesOf(unsaved)),
          },
        ]}
      />
      <ShortList items={unsaved}>{card}</ShortList>
      <ShortList items={files.failed}>{(file) => <UploadCard key={file.id} file={file} />}</ShortList>
      <ShortList items={notices}>{card}</ShortList>
      {toBeSent > 0 && (
        <Heading>
          {t('{count, plural, one {# change waiting to be sent} other {# changes waiting to be sent}}', {
            count: toBeSent,
          })}
        </Heading>
      )}
      <ShortList items={files.waiting}>{(file) => <UploadCard key={file.id} file={file} />}</ShortList>
      <ShortList items={waiting}>
        {(entry) => (
          <Card key={entry.key}>
            <ChangeDetails entry={entry} />
            {isKeptBack(entry) && (
              <>
                <Callout tone="amber">
                  {t('You leave once your other changes and files have been sent or discarded.')}
                </Callout>
                <Button label={t('Stay')} onPress={() => discard(entry.key)} />
              </>
            )}
          </Card>
        )}
      </ShortList>
      {editing && <AmendSheet entry={editing} onClose={() => setEditing(null)} />}
    </PageFrame>
  );
}
