import {
  dayPresets,
  isReportKind,
  periodPresets,
  periodProblem,
  REPORTS,
  t,
  type ReportFilter,
  type ReportKind,
} from '@fmm/core';
import { useMemo } from 'react';
import { NotFound } from '../../components/frames/NotFound';
import { PageFrame } from '../../components/frames/PageFrame';
import { ReportBody } from '../../components/reports/ReportBody';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { Callout } from '../../components/ui/Callout';
import { Loading } from '../../components/ui/Loading';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useNav } from '../../hooks/useNav';
import { useToday } from '../../hooks/useToday';
import type { Routes, ScreenProps } from '../../navigation/routes';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const { kind } = params;
  return isReportKind(kind) ? <ReportPage {...params} kind={kind} /> : <NotFound />;
}

function ReportPage({ kind, unit, person, ...dates }: Routes['Report'] & { kind: ReportKind }) {
  const nav = useNav();
  const today = useToday();
  const { complete } = useSyncStatus();
  const type = REPORTS[kind];
  const presets = type.oneDay ? dayPresets(today) : periodPresets(today);
  const to = dates.to ?? today;
  const from = type.oneDay ? to : (dates.from ?? presets[0]?.from ?? today);
  const userId = type.byPerson ? person : undefined;
  const filter = useMemo(() => ({ from, to, unitId: unit, userId }), [from, to, unit, userId]);
  const problem = periodProblem(filter);
  const show = (next: ReportFilter) =>
    nav.setParams({ from: type.oneDay ? undefined : next.from, to: next.to, unit: next.unitId, person: next.userId });

  return (
    <PageFrame title={t(type.title)} subtitle={t(type.summary)} width="page">
      <ReportFilters type={type} presets={presets} filter={filter} onChange={show} />
      {problem ? (
        <Callout tone="red">{problem}</Callout>
      ) : complete ? (
        <ReportBody kind={kind} filter={filter} />
      ) : (
        // Totals from half a copy would look right and be wrong.
        <Loading message={t('Fetching your records…')} />
      )}
    </PageFrame>
  );
}
