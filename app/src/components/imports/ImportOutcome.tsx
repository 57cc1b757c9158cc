import { coded, problemTable, t, type ImportKind, type ImportReport } from '@fmm/core';
import { useDocuments } from '../../hooks/useDocuments';
import { useWidthClass } from '../../theme';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { CountCard } from '../ui/CountCard';
import { Grid } from '../ui/Grid';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ShortList } from '../ui/ShortList';

const OUTCOMES = [
  { outcome: 'created', label: coded('import.created', 'New'), icon: 'add', tone: 'green' },
  { outcome: 'updated', label: coded('import.updated', 'Updated'), icon: 'create', tone: 'blue' },
  { outcome: 'moved', label: coded('import.moved', 'Moved'), icon: 'swap-horizontal', tone: 'violet' },
  { outcome: 'unchanged', label: coded('import.unchanged', 'Unchanged'), icon: 'checkmark', tone: 'grey' },
] as const;

const RowNote = ({ title, detail }: { title: string; detail: string }) => (
  <Stack gap="xs">
    <Text variant="label">{title}</Text>
    <Text variant="small" tone="secondary">
      {detail}
    </Text>
  </Stack>
);

/** What an import will do, or has done, and the rows that it leaves out. */
export function ImportOutcome({ kind, report }: { kind: ImportKind; report: ImportReport }) {
  const { tablet } = useWidthClass();
  const { exportCsv } = useDocuments();
  const { problems, examples, notes, warnings, committed } = report;
  return (
    <>
      <Grid columns={tablet ? 4 : 2}>
        {OUTCOMES.map(({ outcome, label, ...look }) => (
          <CountCard key={outcome} compact count={report[outcome]} label={t(label)} {...look} />
        ))}
      </Grid>
      {notes.map((note) => (
        <Callout key={note}>{note}</Callout>
      ))}
      {problems.length > 0 && (
        <Section
          title={t('{count, plural, one {# row left out} other {# rows left out}}', { count: problems.length })}
          icon="warning"
          tone="red"
        >
          <ShortList items={problems} first={5}>
            {({ row, reason, cells }) => (
              <RowNote
                key={row}
                title={t('Row {row}: {reason}', { row, reason })}
                detail={Object.values(cells).join(' · ')}
              />
            )}
          </ShortList>
          <Button
            label={t('Download these rows')}
            icon="download-outline"
            onPress={() => exportCsv(t('Rows left out'), [problemTable(report)])}
          />
        </Section>
      )}
      {warnings.length > 0 && (
        <Section title={t('Cells that could not be read')} icon="document-text" tone="amber">
          {kind === 'assets' && <Text tone="secondary">{t("Their text is kept in the asset's notes.")}</Text>}
          <ShortList items={warnings} first={3}>
            {({ row, reason }) => <Text key={`${row} ${reason}`}>{t('Row {row}: {reason}', { row, reason })}</Text>}
          </ShortList>
        </Section>
      )}
      {OUTCOMES.map(({ outcome, label, icon, tone }) => {
        const listed = examples.filter((example) => example.outcome === outcome);
        if (committed || listed.length === 0) return null;
        return (
          <Section
            key={outcome}
            title={
              listed.length < report[outcome]
                ? t('{label}: the first {count}', { label, count: listed.length })
                : t(label)
            }
            icon={icon}
            tone={tone}
          >
            <ShortList items={listed} first={3}>
              {({ row, label: name, change }) => (
                <RowNote key={row} title={name} detail={t('Row {row} · {change}', { row, change })} />
              )}
            </ShortList>
          </Section>
        );
      })}
    </>
  );
}
