import { attachmentsOf, mayAttachTo, MOST_ATTACHMENTS, t, type FileParent, type NewFile } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useAttach } from '../../hooks/attachments/useAttach';
import { useRecords } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { AddFiles } from './AddFiles';
import { AttachmentTile } from './AttachmentTile';
import { FileGrid } from './FileTile';

/** The photos and files of any record. */
export function Attachments({ parentType, parentId }: FileParent) {
  const db = useRecords();
  const attach = useAttach();
  const { toast } = useFeedback();
  const attachments = attachmentsOf(db, parentId);
  const parent = db.get(parentType, parentId);
  const add = async (files: NewFile[]) => {
    const result = await attach({ parentType, parentId }, files);
    if (!result.saved) toast(result.reason, { failure: true });
  };
  return (
    <Section title={t('Photos and files')} icon="images">
      {attachments.length === 0 ? (
        <Text tone="secondary">{t('Nothing is attached yet.')}</Text>
      ) : (
        <FileGrid>
          {attachments.map((attachment) => (
            <AttachmentTile key={attachment.id} attachment={attachment} />
          ))}
        </FileGrid>
      )}
      {parent && mayAttachTo(db.actor, parentType, parent) && (
        <AddFiles room={MOST_ATTACHMENTS - attachments.length} onFiles={add} />
      )}
    </Section>
  );
}
