import { fileSizeText, recordLabel, t, type HeldFile } from '@fmm/core';
import { useUpload } from '../../hooks/attachments/useUpload';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { Badge } from '../ui/Badge';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

/** A file that is still to be uploaded, as Needs attention lists it. */
export function UploadCard({ file }: { file: HeldFile }) {
  const db = useRecords();
  const { badge, progress, reason, actions } = useUpload(file.id);
  return (
    <Card>
      <Row>
        <Stack grow gap="xs">
          <Heading level={3}>{t('Upload {name}', { name: file.fileName })}</Heading>
          <Text variant="small" tone="secondary">
            {dotted(recordLabel(db, file.parentType, file.parentId), fileSizeText(file.sizeBytes))}
          </Text>
        </Stack>
        <Badge {...badge} />
      </Row>
      {progress !== undefined && (
        <ProgressBar label={t('Uploading {name}', { name: file.fileName })} fraction={progress} />
      )}
      {!!reason && <Callout tone={badge.tone}>{reason}</Callout>}
      <ButtonRow actions={actions} />
    </Card>
  );
}
