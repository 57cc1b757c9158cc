import { attachmentName, isImage, t, type Attachment } from '@fmm/core';
import { useState } from 'react';
import { useFileContent } from '../../hooks/attachments/useFileContent';
import { useUpload } from '../../hooks/attachments/useUpload';
import { Badge } from '../ui/Badge';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { AttachmentSheet } from './AttachmentSheet';
import { FileTile, type FileTileProps } from './FileTile';

function PhotoTile({ attachment, ...tile }: FileTileProps & { attachment: Attachment }) {
  return <FileTile {...tile} picture={useFileContent(attachment).bytes} />;
}

/** One attachment with the state of its upload. It opens in a sheet. */
export function AttachmentTile({ attachment }: { attachment: Attachment }) {
  const [open, setOpen] = useState(false);
  const { id, mime, sizeBytes, caption, uploadState } = attachment;
  const { badge, progress } = useUpload(id, uploadState);
  const name = caption || attachmentName(attachment);
  const tile = {
    name,
    mime,
    sizeBytes,
    action: t('Open {name}', { name }),
    onPress: () => setOpen(true),
    children: <Badge {...badge} />,
  };
  return (
    <Stack gap="xs">
      {isImage(mime) ? <PhotoTile {...tile} attachment={attachment} /> : <FileTile {...tile} />}
      {progress !== undefined && <ProgressBar label={t('Uploading {name}', { name })} fraction={progress} />}
      {open && <AttachmentSheet attachment={attachment} onClose={() => setOpen(false)} />}
    </Stack>
  );
}
