import { reportDocument, reportFileName, REPORTS, type ReportFilter, type ReportKind } from '@fmm/core';
import { useMemo } from 'react';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useWidthClass } from '../../theme';
import { BarChart } from '../documents/BarChart';
import { DataTable } from '../documents/DataTable';
import { ExportButtons } from '../documents/ExportButtons';
import { Card, Section } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';
import { REPORT_LOOKS } from './report-look';

const NOTHING = 'Nothing here. Try other dates or another unit.';

export function ReportBody({ kind, filter }: { kind: ReportKind; filter: ReportFilter }) {
  const db = useRecords();
  const today = useToday();
  const { timeZone, currency } = useOrganisation();
  const { tablet } = useWidthClass();
  const { compute, basis } = REPORTS[kind];
  const { tone } = REPORT_LOOKS[kind];
  const report = useMemo(
    () => compute(db, filter, { timeZone, currency, today }),
    [compute, db, filter, timeZone, currency, today],
  );
  const { totals, chart, tables } = report;
  return (
    <>
      <Grid columns={tablet ? 4 : 2}>
        {totals.map(({ label, text }) => (
          <Card key={label} accessible aria-label={`${label}: ${text}`} role="group" style={{ flexGrow: 1, gap: 0 }}>
            <Text variant={tablet ? 'figure' : text.length > 11 ? 'label' : 'heading'}>{text}</Text>
            <Text variant="small" tone="secondary">
              {label}
            </Text>
          </Card>
        ))}
      </Grid>
      <ExportButtons
        name={reportFileName(kind, filter)}
        document={() => reportDocument(db, kind, filter, report, today)}
      />
      {chart.bars.some(({ value }) => value > 0) && (
        <Section title={chart.title} icon="bar-chart" tone={tone}>
          <BarChart bars={chart.bars.map((bar) => ({ ...bar, tone }))} />
        </Section>
      )}
      {tables.map((table) => (
        <Section key={table.title} title={table.title} icon="list" tone={tone}>
          <DataTable table={table} empty={NOTHING} />
        </Section>
      ))}
      <Text variant="small" tone="secondary">
        {basis}
      </Text>
    </>
  );
}
