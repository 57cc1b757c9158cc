import { attachmentName, fileSizeText, userName, type Attachment } from '@fmm/core';
import { useWindowDimensions } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { useShareAttachment } from '../../hooks/attachments/useFileContent';
import { useUpload } from '../../hooks/attachments/useUpload';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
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
  const { ask } = useFeedback();
  const { allows, perform } = useChanges();
  const share = useShareAttachment();
  const upload = useUpload(id, uploadState);
  const deleteTool = useDeleteTool('attachment', id);

  const writeCaption = async () => {
    const typed = await ask({ title: 'Caption', label: 'What does it show?', confirm: 'Save', optional: true });
    if (typed !== null) await perform('Caption saved', ['attachment update', id, { caption: typed }]);
  };
  const actions = (
    <ButtonRow
      actions={[
        ...upload.actions,
        { label: 'Share', icon: 'share-outline', onPress: () => share(attachment) },
        allows(['attachment update', id, {}]) && { label: 'Caption', icon: 'create-outline', onPress: writeCaption },
        !upload.actions.some(Boolean) && deleteTool,
      ]}
    />
  );
  return (
    <Sheet title={attachmentName(attachment)} onClose={onClose} footer={actions} wide>
      {!!upload.reason && <Callout tone="red">{upload.reason}</Callout>}
      <FileView attachment={attachment} height={height * 0.55} />
      {!!caption && <Text selectable>{caption}</Text>}
      <Text variant="small" tone="secondary">
        {dotted(upload.badge.label, fileSizeText(sizeBytes), userName(db, createdBy), format.time(createdAt))}
      </Text>
    </Sheet>
  );
}
