import { reportDocument, reportFileName, REPORTS, t, type ReportFilter, type ReportKind } from '@fmm/core';
import { useMemo } from 'react';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { BarChart } from '../documents/BarChart';
import { DataTable } from '../documents/DataTable';
import { ExportButtons } from '../documents/ExportButtons';
import { Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { REPORT_LOOKS } from './report-look';
import { ReportTotals } from './ReportTotals';

export function ReportBody({ kind, filter }: { kind: ReportKind; filter: ReportFilter }) {
  const db = useRecords();
  const today = useToday();
  const { timeZone, currency } = useOrganisation();
  const { compute, basis, fileName } = REPORTS[kind];
  const { icon, tone } = REPORT_LOOKS[kind];
  const report = useMemo(
    () => compute(db, filter, { timeZone, currency, today }),
    [compute, db, filter, timeZone, currency, today],
  );
  const { totals, chart, tables } = report;
  return (
    <>
      <ReportTotals totals={totals} />
      {/* A paper is worked out afresh, as its language may not be the screen's. */}
      <ExportButtons
        name={reportFileName(db, t(fileName), filter)}
        document={() => reportDocument(db, kind, filter, compute(db, filter, { timeZone, currency, today }), today)}
      />
      {chart.bars.some(({ value }) => value > 0) && (
        <Section title={chart.title} icon="bar-chart" tone={tone}>
          <BarChart bars={chart.bars.map((bar) => ({ ...bar, tone }))} />
        </Section>
      )}
      {tables.some(({ rows }) => rows.length > 0) ? (
        tables.map((table) => (
          <Section key={table.title} title={table.title} icon="list" tone={tone}>
            <DataTable table={table} empty={t('None in this period.')} />
          </Section>
        ))
      ) : (
        <EmptyState
          icon={icon}
          title={t('Nothing to report')}
          message={
            filter.unitId || filter.userId
              ? t('Try other dates, or take a filter off.')
              : t('Nothing is on record for these dates. Try others.')
          }
        />
      )}
      <Text variant="small" tone="secondary">
        {t(basis)}
      </Text>
    </>
  );
}
