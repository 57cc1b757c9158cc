import { agendaOf, formatNumber, t, type UnitSummary } from '@fmm/core';
import { useMemo } from 'react';
import { DUE_FILTERS } from '../../hooks/agenda/useAgenda';
import { useOutlooks } from '../../hooks/agenda/useOutlooks';
import { useNav } from '../../hooks/useNav';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';

/** A unit's machines, and the work that is due in it. */
export function UnitWork({ unitId: unit, summary }: { unitId: string; summary: UnitSummary }) {
  const nav = useNav();
  const outlooks = useOutlooks();
  const jobs = useMemo(() => agendaOf(outlooks.filter(({ unitId }) => unitId === unit)), [outlooks, unit]);
  const dueRow = (due: 'overdue' | 'week') => ({
    value: formatNumber(jobs.filter((job) => DUE_FILTERS[due]?.(job)).length),
    onPress: () => nav.push('Agenda', { unit, due }),
  });
  return (
    <Section title={t('Machines and work')} icon="construct" tone="amber">
      <InfoRow
        icon="cog-outline"
        label={t('Machines in service')}
        value={formatNumber(summary.machines)}
        onPress={() => nav.push('EquipmentList', { unit })}
      />
      {jobs.length > 0 && (
        <>
          <InfoRow icon="alarm-outline" label={t('Preventive work overdue')} {...dueRow('overdue')} />
          <InfoRow icon="calendar-outline" label={t('Preventive work due in 7 days')} {...dueRow('week')} />
        </>
      )}
      <InfoRow
        icon="clipboard-outline"
        label={t('Unfinished work orders')}
        value={formatNumber(summary.ordersToDo)}
        onPress={() => nav.push('WorkOrders', { unit, status: 'toDo' })}
      />
    </Section>
  );
}
