import { coded, noticesNewestFirst, orderLabel, phrase, t, userName, type Message, type Notice } from '@fmm/core';
import { Attachments } from '../../components/attachments/Attachments';
import { PageFrame } from '../../components/frames/PageFrame';
import { PastNotice } from '../../components/history/PastNotice';
import { PastOf } from '../../components/history/PastOf';
import { ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { OrderComments } from '../../components/work-orders/OrderComments';
import { useLacks } from '../../hooks/history/usePast';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';

const CAUSES: Record<Notice['cause'], Message> = {
  cancelled: phrase('The order had been cancelled, and stays so.'),
  withdrawn: phrase('The order had been withdrawn.'),
  moved: phrase('The order was no longer in their units.'),
  reassigned: phrase('They had been taken off the order.'),
  changed: phrase('Someone else had changed the status of the order, which it keeps.'),
  checklist: phrase('A required step had been added that their device did not show, so it has no answer.'),
};

function NoticeCard({ notice }: { notice: Notice }) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const { perform } = useChanges();
  const { workOrderId: id } = notice;
  const name = userName(db, notice.userId);
  const order = db.get('workOrder', id);
  const isBare = useLacks('orders');
  return (
    <Stack gap="sm">
      <Card>
        <Heading>{order ? orderLabel(order) : notice.orderLabel}</Heading>
        <Text>
          {notice.finished
            ? t('{name} finished this work offline. It has been kept, with its answers, costs and photos.', { name })
            : t('Comments, photos, answers or costs from {name} arrived late. They have been kept.', { name })}
        </Text>
        <Text>{t(CAUSES[notice.cause])}</Text>
        <Text variant="small" tone="secondary">
          {format.time(notice.updatedAt)}
        </Text>
        <ButtonRow
          actions={[
            order && {
              label: t(coded('order.show', 'Open order')),
              kind: 'primary',
              onPress: () => nav.navigate('WorkOrder', { id }),
            },
            {
              label: t(coded('notice.dismiss', 'Dismiss')),
              onPress: () => perform(t(coded('notice.dismissed', 'Dismissed')), ['notice delete', notice.id, {}]),
            },
          ]}
        />
      </Card>
      <PastNotice gap="orders" />
      {!order && !isBare && <OrderComments orderId={id} mayAdd={false} />}
      {!order && !isBare && <Attachments parentType="workOrder" parentId={id} />}
    </Stack>
  );
}

export function NoticesScreen() {
  const notices = noticesNewestFirst(useRecords());
  return (
    <PageFrame title={t('Late notes')} subtitle={t('Work that was noted offline while its order changed')}>
      {notices.length === 0 && (
        <EmptyState
          icon="checkmark-done"
          title={t('Nothing to read')}
          message={t('Home tells you when a late note arrives.')}
        />
      )}
      {notices.map((notice) => (
        <PastOf key={notice.id} entity="workOrder" id={notice.workOrderId}>
          <NoticeCard notice={notice} />
        </PastOf>
      ))}
    </PageFrame>
  );
}
