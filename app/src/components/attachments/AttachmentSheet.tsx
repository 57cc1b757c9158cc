import { attachmentName, commands, fileSizeText, showsInApp, t, userName, type Attachment } from '@fmm/core';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useShareAttachment } from '../../hooks/attachments/useFileContent';
import { useUpload } from '../../hooks/attachments/useUpload';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FileView } from './FileView';

export function AttachmentSheet({ attachment, onClose }: { attachment: Attachment; onClose: () => void }) {
  const { id, caption, sizeBytes, createdBy, createdAt, uploadState } = attachment;
  const db = useRecords();
  const format = useFormat();
  const { height } = useWindowDimensions();
  const [captioning, setCaptioning] = useState(false);
  const { allows, save } = useChanges();
  const share = useShareAttachment();
  const upload = useUpload(id, uploadState);
  const deleteTool = useDeleteTool('attachment', id);

  const actions = (
    <ButtonRow
      actions={[
        ...upload.actions,
        { label: t('Share'), icon: 'share-outline', onPress: () => share(attachment) },
        allows(['attachment update', id, {}]) && {
          label: t('Caption'),
          icon: 'create-outline',
          onPress: () => setCaptioning(true),
        },
        !upload.actions.some(Boolean) && deleteTool,
      ]}
    />
  );
  return (
    <Sheet title={attachmentName(attachment)} onClose={onClose} footer={actions} wide={showsInApp(attachment.mime)}>
      {!!upload.reason && <Callout tone={upload.badge.tone}>{upload.reason}</Callout>}
      <FileView attachment={attachment} height={height * 0.55} />
      {!!caption && <Text selectable>{caption}</Text>}
      <Text variant="small" tone="secondary">
        {dotted(upload.badge.label, fileSizeText(sizeBytes), userName(db, createdBy), format.time(createdAt))}
      </Text>
      {captioning && (
        <FormSheet
          title={t('Caption')}
          initial={{ caption }}
          schema={commands['attachment update'].payload}
          onSave={(values) => save(['attachment update', id, values])}
          onClose={() => setCaptioning(false)}
        >
          <TextField name="caption" label={t('What does it show?')} autoFocus />
        </FormSheet>
      )}
    </Sheet>
  );
}
