import { commands, compareKeys, t, userName, type Payload } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { newId } from '../../utils/new-id';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Section } from '../ui/Card';
import { Timeline, type TimelineEntry } from '../ui/Timeline';

export function OrderComments({ orderId, mayAdd }: { orderId: string; mayAdd: boolean }) {
  const db = useRecords();
  const format = useFormat();
  const { save } = useChanges();
  const [writing, setWriting] = useState(false);
  const entries = [...db.find('comment', 'workOrderId', orderId)]
    .sort((a, b) => compareKeys(b.createdAt, a.createdAt))
    .map((comment): TimelineEntry => ({
      key: comment.id,
      icon: 'chatbubble',
      tone: 'blue',
      title: userName(db, comment.userId),
      detail: comment.text,
      byline: format.time(comment.createdAt) ?? '',
      pending: db.isPending('comment', comment.id),
    }));
  return (
    <Section
      title={t('Comments')}
      icon="chatbubbles"
      action={mayAdd && { label: t('Add comment'), icon: 'add', onPress: () => setWriting(true) }}
    >
      <Timeline entries={entries} empty={t('No comments yet.')} />
      {writing && (
        <FormSheet
          title={t('Add comment')}
          saveLabel={t('Post comment')}
          initial={{ workOrderId: orderId, text: null as unknown }}
          schema={commands['comment create'].payload}
          onSave={(values) => save(['comment create', newId(), values as Payload<'comment create'>])}
          onClose={() => setWriting(false)}
        >
          <TextField name="text" label={t('Comment')} multiline autoFocus />
        </FormSheet>
      )}
    </Section>
  );
}
