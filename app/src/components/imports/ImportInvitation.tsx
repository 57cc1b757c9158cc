import { coded, exportName, phrase, t, VOCABULARIES, type ImportKind, type Message, type Vocabulary } from '@fmm/core';
import { useDocuments } from '../../hooks/useDocuments';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

const BLANK_SHEETS: Record<ImportKind, Message> = {
  assets: phrase('assets to import'),
  equipment: phrase('equipment to import'),
  vehicles: phrase('vehicles to import'),
};

const TITLES: Record<ImportKind, Message> = {
  assets: phrase('Bring in your register'),
  equipment: phrase('Bring in your service list'),
  vehicles: phrase('Bring in your fleet'),
};

/** What to choose, before there is a preview. Without `onChoose` a file has been chosen already. */
export function ImportInvitation({ kind, onChoose }: { kind: ImportKind; onChoose: (() => unknown) | false }) {
  const { exportCsv } = useDocuments();
  const vocabulary: Vocabulary = VOCABULARIES[kind];
  const fields = Object.entries(vocabulary).flatMap(([field, rule]) =>
    rule.exportOnly || field === 'period' ? [] : rule,
  );
  const labels = (wanted: boolean) =>
    fields.flatMap(({ label, needed = false }) => (needed === wanted ? t(label) : []));
  const blankSheet = { columns: fields.map(({ label }) => ({ title: t(label) })), rows: [] };
  return (
    <>
      <EmptyState
        icon="cloud-upload-outline"
        title={t(TITLES[kind])}
        message={t('CSV, XLS or XLSX, up to 25 MB. You see a preview before anything is saved.')}
        action={onChoose && { label: t('Choose a file'), onPress: onChoose }}
      />
      <Section title={t('Its columns')} icon="grid" tone="violet">
        <InfoRow
          icon="checkmark-circle-outline"
          label={t(coded('import.neededColumns', 'Needed'))}
          value={labels(true).join(', ')}
        />
        <InfoRow
          icon="add-circle-outline"
          label={t(coded('import.optionalColumns', 'Optional'))}
          value={labels(false).join(', ')}
        />
        <Text tone="secondary">
          {t('Your own headings will do, in English, Portuguese or Spanish and in any order.')}
        </Text>
        <Button
          label={t('Download a blank sheet')}
          icon="download-outline"
          onPress={() => exportCsv(exportName(t(BLANK_SHEETS[kind])), [blankSheet])}
        />
      </Section>
    </>
  );
}
