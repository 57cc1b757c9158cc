import { attachmentsOf, MOST_ATTACHMENTS, t, type NewFile, type PaperKind } from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useSigning } from '../../hooks/papers/useSigning';
import { useRecords } from '../../hooks/useRecords';
import { AddFiles } from '../attachments/AddFiles';
import { AttachmentTile } from '../attachments/AttachmentTile';
import { FileGrid } from '../attachments/FileTile';
import { Button } from '../ui/Button';

/** The scans of a paper that was printed and signed by hand. */
export function PaperScans({ kind, id, mayAdd }: { kind: PaperKind; id: string; mayAdd: boolean }) {
  const scans = attachmentsOf(useRecords(), id);
  const { attachScans } = useSigning(kind);
  const { confirm, toast } = useFeedback();
  const [adding, setAdding] = useState(false);
  const add = async (files: NewFile[]) => {
    const question = {
      title: t('Keep this as the signed paper?'),
      message: t("{names} can't be removed afterwards, and the paper never changes after it.", {
        names: files.map(({ fileName }) => fileName).join(', '),
      }),
      confirm: t('Keep it'),
    };
    if (!(await confirm(question))) return;
    const result = await attachScans(id, files);
    if (!result.saved) toast(result.reason, { failure: true });
  };
  return (
    <>
      {scans.length > 0 && (
        <FileGrid>
          {scans.map((scan) => (
            <AttachmentTile key={scan.id} attachment={scan} />
          ))}
        </FileGrid>
      )}
      {mayAdd &&
        (adding ? (
          <AddFiles room={MOST_ATTACHMENTS - scans.length} onFiles={add} />
        ) : (
          <Button kind="quiet" icon="attach" label={t('Attach a signed copy')} onPress={() => setAdding(true)} />
        ))}
    </>
  );
}
