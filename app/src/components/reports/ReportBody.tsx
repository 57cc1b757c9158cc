import { reportFileName, REPORTS, t, type ReportFilter, type ReportKind } from '@fmm/core';
import { useReport } from '../../hooks/history/useFigures';
import { useRecords } from '../../hooks/useRecords';
import { BarChart } from '../documents/BarChart';
import { DataTable } from '../documents/DataTable';
import { ExportButtons } from '../documents/ExportButtons';
import { FiguresNotice } from '../history/FiguresNotice';
import { Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { REPORT_LOOKS } from './report-look';
import { ReportTotals } from './ReportTotals';

export function ReportBody({ kind, filter }: { kind: ReportKind; filter: ReportFilter }) {
  const db = useRecords();
  const { basis, fileName } = REPORTS[kind];
  const { icon, tone } = REPORT_LOOKS[kind];
  const figures = useReport(kind, filter);
  const notice = <FiguresNotice figures={figures} period={filter} />;
  if (!figures.result) return notice;
  const { totals, chart, tables } = figures.result;
  return (
    <>
      {notice}
      <ReportTotals totals={totals} />
      <ExportButtons name={reportFileName(db, t(fileName), filter)} document={figures.paper} />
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
