import { openUnits, periodPresets, periodProblem, t } from '@fmm/core';
import { useMemo } from 'react';
import { PlanFilters } from '../../components/compliance/PlanFilters';
import { ProofBody } from '../../components/compliance/ProofBody';
import { TechnicalLeadSection } from '../../components/compliance/TechnicalLeadSection';
import { PageFrame } from '../../components/frames/PageFrame';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { Callout } from '../../components/ui/Callout';
import { Loading } from '../../components/ui/Loading';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';

export function ProofScreen({ route }: ScreenProps<'Proof'>) {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const { complete } = useSyncStatus();
  const presets = periodPresets(today);
  const { from = presets[0]?.from ?? today, to = today, template, kind } = route.params ?? {};
  const units = openUnits(db);
  const unit = (db.get('unit', route.params?.unit) ?? (units.length === 1 ? units[0] : undefined))?.id;
  const query = useMemo(() => unit && { from, to, unit, template, kind }, [from, to, unit, template, kind]);
  const problem = periodProblem({ from, to });
  return (
    <PageFrame
      title={t('Maintenance proof')}
      subtitle={t("One building's machines, services and repairs, for an inspector")}
      width="page"
    >
      <ReportFilters
        type={{}}
        presets={presets}
        filter={{ from, to, unitId: unit }}
        onChange={({ unitId, ...period }) => nav.setParams({ ...period, unit: unitId })}
      >
        <PlanFilters filter={{ template, kind }} onChange={(part) => nav.setParams(part)} />
      </ReportFilters>
      {problem && <Callout tone="red">{problem}</Callout>}
      {!unit && <Callout>{t('Choose the unit that the proof is for.')}</Callout>}
      {query &&
        !problem &&
        (complete ? <ProofBody query={query} /> : <Loading message={t('Fetching your records…')} />)}
      {unit && <TechnicalLeadSection key={unit} unitId={unit} />}
    </PageFrame>
  );
}
