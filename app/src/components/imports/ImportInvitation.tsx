import { VOCABULARIES, type ImportKind, type Vocabulary } from '@fmm/core';
import { useDocuments } from '../../hooks/useDocuments';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

const TITLES: Record<ImportKind, string> = {
  assets: 'Bring in your register',
  equipment: 'Bring in your service list',
};

/** What to choose, before there is a preview. Without `onChoose` a file has been chosen already. */
export function ImportInvitation({ kind, onChoose }: { kind: ImportKind; onChoose: (() => unknown) | false }) {
  const { exportCsv } = useDocuments();
  const vocabulary: Vocabulary = VOCABULARIES[kind];
  const fields = Object.values(vocabulary);
  const labels = (wanted: boolean) => fields.flatMap(({ label, needed = false }) => (needed === wanted ? label : []));
  const blankSheet = { columns: fields.map(({ label }) => ({ title: label })), rows: [] };
  return (
    <>
      <EmptyState
        icon="cloud-upload-outline"
        title={TITLES[kind]}
        message="CSV, XLS or XLSX, up to 25 MB. You see a preview before anything is saved."
        action={onChoose && { label: 'Choose a file', onPress: onChoose }}
      />
      <Section title="Its columns" icon="grid" tone="violet">
        <InfoRow icon="checkmark-circle-outline" label="Needed" value={labels(true).join(', ')} />
        <InfoRow icon="add-circle-outline" label="Optional" value={labels(false).join(', ')} />
        <Text tone="secondary">Your own headings will do, in English, Portuguese or Spanish and in any order.</Text>
        <Button
          label="Download a blank sheet"
          icon="download-outline"
          onPress={() => exportCsv(`${kind}-to-import`, [blankSheet])}
        />
      </Section>
    </>
  );
}
