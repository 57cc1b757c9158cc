import { isImage, t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import type { Draft } from '../../hooks/attachments/useDraftFiles';
import { Badge } from '../ui/Badge';
import { Section } from '../ui/Card';
import { AddFiles } from './AddFiles';
import { FileGrid, FileTile } from './FileTile';

/** The files of a record that isn't saved yet: a whole section of its form. */
export function DraftFiles({ draft, title = t('Photos and files') }: { draft: Draft; title?: string }) {
  const { confirm } = useFeedback();
  const remove = async (id: string, name: string) => {
    if (await confirm({ title: t('Remove {name}?', { name }), confirm: t('Remove'), danger: true })) draft.remove(id);
  };
  return (
    <Section title={title} icon="images">
      {draft.files.length > 0 && (
        <FileGrid>
          {draft.files.map(({ id, fileName, mime, bytes }) => (
            <FileTile
              key={id}
              name={fileName}
              mime={mime}
              sizeBytes={bytes.length}
              picture={isImage(mime) ? bytes : undefined}
              action={t('Remove {name}', { name: fileName })}
              onPress={() => void remove(id, fileName)}
            >
              <Badge label={t('Remove')} tone="grey" icon="close" />
            </FileTile>
          ))}
        </FileGrid>
      )}
      <AddFiles room={draft.room} onFiles={draft.add} />
    </Section>
  );
}
