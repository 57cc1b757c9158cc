import { coded, supportInbox, t, userName, type SupportMessage } from '@fmm/core';
import { Linking } from 'react-native';
import { PageFrame } from '../../components/frames/PageFrame';
import { Badge } from '../../components/ui/Badge';
import { ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ShortList } from '../../components/ui/ShortList';
import { Row, Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { mailLink } from '../../utils/mail-link';

function MessageCard({ message: { id, createdBy, createdAt, text, handledAt } }: { message: SupportMessage }) {
  const db = useRecords();
  const format = useFormat();
  const { perform } = useChanges();
  const email = db.get('user', createdBy)?.email;
  return (
    <Card>
      <Row>
        <Stack grow gap="xs">
          <Heading>{userName(db, createdBy)}</Heading>
          <Text variant="small" tone="secondary">
            {format.time(createdAt)}
          </Text>
        </Stack>
        <Badge
          label={handledAt ? t(coded('supportMessage.handled', 'Handled')) : t(coded('supportMessage.new', 'New'))}
          tone={handledAt ? 'green' : 'amber'}
        />
      </Row>
      <Text selectable>{text}</Text>
      <ButtonRow
        actions={[
          email && {
            label: t('Reply by e-mail'),
            icon: 'mail-outline',
            onPress: () => Linking.openURL(mailLink(email)),
          },
          !handledAt && {
            label: t('Mark as handled'),
            kind: 'primary',
            onPress: () => perform(t('Marked as handled'), ['supportMessage close', id, {}]),
          },
        ]}
      />
    </Card>
  );
}

export function SupportInboxScreen() {
  const messages = supportInbox(useRecords());
  return (
    <PageFrame title={t('Support messages')} subtitle={t('What your colleagues have asked')}>
      {messages.length === 0 && (
        <EmptyState
          icon="help-buoy-outline"
          title={t('No messages')}
          message={t('People write to you from Settings.')}
        />
      )}
      <ShortList items={messages}>{(message) => <MessageCard key={message.id} message={message} />}</ShortList>
    </PageFrame>
  );
}
