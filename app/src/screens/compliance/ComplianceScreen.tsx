import { periodPresets, periodProblem, t } from '@fmm/core';
import { useMemo } from 'react';
import { PageFrame } from '../../components/frames/PageFrame';
import { ComplianceBody } from '../../components/compliance/ComplianceBody';
import { PlanFilters } from '../../components/compliance/PlanFilters';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { Callout } from '../../components/ui/Callout';
import { Loading } from '../../components/ui/Loading';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useNav } from '../../hooks/useNav';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';

export function ComplianceScreen({ route }: ScreenProps<'Compliance'>) {
  const nav = useNav();
  const today = useToday();
  const { complete } = useSyncStatus();
  const presets = periodPresets(today);
  const { from = presets[0]?.from ?? today, to = today, unit, person, template, kind, contract } = route.params ?? {};
  const query = useMemo(
    () => ({ from, to, unit, person, template, kind, contract }),
    [from, to, unit, person, template, kind, contract],
  );
  const problem = periodProblem(query);
  return (
    <PageFrame
      title={t('Compliance')}
      subtitle={t('How much preventive work was done on time')}
      width="page"
      tools={[
        {
          label: t('Maintenance proof'),
          icon: 'document-text-outline',
          onPress: () => nav.navigate('Proof', { from, to, unit, template, kind }),
        },
      ]}
    >
      <ReportFilters
        type={{ byPerson: true }}
        presets={presets}
        filter={{ from, to, unitId: unit, userId: person }}
        onChange={({ unitId, userId, ...period }) => nav.setParams({ ...period, unit: unitId, person: userId })}
      >
        <PlanFilters filter={query} onChange={(part) => nav.setParams(part)} />
      </ReportFilters>
      {problem && <Callout tone="red">{problem}</Callout>}
      {!problem && (complete ? <ComplianceBody query={query} /> : <Loading message={t('Fetching your records…')} />)}
    </PageFrame>
  );
}
