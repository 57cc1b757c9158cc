import {
  AGENDA_GROUP_NAMES,
  coded,
  longDate,
  NOBODY,
  phrase,
  PLAN_READERS,
  t,
  unitName,
  type BuildingJob,
} from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { jobRow } from '../../components/agenda/job-row';
import { MonthCalendar } from '../../components/agenda/MonthCalendar';
import { YearChart } from '../../components/agenda/YearChart';
import { roundRow } from '../../components/rounds/round-row';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { FilterPill } from '../../components/ui/OptionSheet';
import { PillBar, Pills } from '../../components/ui/Pills';
import { DUE_FILTERS, useAgenda, type AgendaParams } from '../../hooks/agenda/useAgenda';
import { useWorkActions } from '../../hooks/handing-out/useWorkActions';
import { useWorkerOptions } from '../../hooks/preventive/usePlanOptions';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { optionsFrom } from '../../utils/lists';
import { PlanDetail } from '../preventive/PlanScreen';
import { WorkOrderDetail } from '../work-orders/WorkOrderScreen';

const VIEWS = {
  buildings: phrase('By building'),
  list: phrase('By date'),
  month: phrase('Month'),
  year: phrase('52 weeks'),
};
const DUE_OPTIONS = {
  '': coded('agenda.all', 'All'),
  overdue: AGENDA_GROUP_NAMES.overdue,
  week: phrase('Due in 7 days'),
};

const NOTHING_WAITING = phrase('Nothing is waiting here. Choose All to see what comes later.');
const NOTHING_DUE = {
  buildings: NOTHING_WAITING,
  list: NOTHING_WAITING,
  month: phrase('No work falls on this day. Days with work show a number.'),
  year: phrase('No work falls in this week. Choose another on the chart.'),
};

function WorkFilters({ unit, person }: AgendaParams) {
  const nav = useNav();
  const people = useWorkerOptions();
  return (
    <>
      <UnitFilter value={unit} onChange={(next) => nav.setParams({ unit: next })} />
      <FilterPill
        label={t('Person')}
        all={t('Everyone')}
        options={[{ value: NOBODY, label: t(coded('work.unassigned', 'Unassigned')) }, ...people]}
        value={person}
        onChange={(next) => nav.setParams({ person: next })}
      />
    </>
  );
}

export function AgendaScreen({ route }: ScreenProps<'Agenda'>) {
  const params = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const { tablet } = useWidthClass();
  const [query, setQuery] = useState('');
  const agenda = useAgenda({ ...params, view: params.view ?? (tablet ? 'list' : 'buildings') }, query);
  const { actions, sheet } = useWorkActions(db);
  const { view, jobs, day } = agenda;
  const shown: readonly BuildingJob[] = agenda.shown;
  const isListed = view === 'list' || view === 'buildings';

  const showRecord = (id: string) =>
    db.get('workOrder', id) ? nav.navigate('WorkOrder', { id }) : nav.navigate('Plan', { id });
  const { openId, open } = useRecordPane(showRecord);
  const row = (job: BuildingJob) => {
    const { orderId, plan } = job.outlook;
    const openRound = () => nav.navigate('Round', { unit: job.unitId, work: plan.title });
    if (job.round) return { ...roundRow(db, job, job.round, today), onPress: openRound };
    const id = (job.ahead === 0 && orderId) || plan.id;
    return { ...jobRow(db, job, today), current: id === openId, onPress: () => open(id) };
  };
  const headings: Partial<Record<typeof view, (job: BuildingJob) => string>> = {
    buildings: ({ later, unitId }) => (later ? t(AGENDA_GROUP_NAMES.later) : unitName(db, unitId)),
    list: ({ outlook }) => t(AGENDA_GROUP_NAMES[outlook.group]),
    month: ({ dueOn }) => (dueOn === day ? longDate(day) : t('Overdue from earlier months')),
  };
  const selectionActions = (ids: string[], done: () => void) => {
    const wanted = new Set(ids);
    const chosen = shown.filter(({ id }) => wanted.has(id)).flatMap((job) => job.round?.jobs ?? job);
    return actions
      ? actions(
          chosen.map(({ id }) => id),
          done,
        )
      : [];
  };
  const Detail = db.get('workOrder', openId) ? WorkOrderDetail : PlanDetail;
  const clear = () => {
    setQuery('');
    nav.setParams({ unit: undefined, person: undefined });
  };
  const dueOptions = optionsFrom(DUE_OPTIONS).map((option) => ({
    ...option,
    count: jobs.filter(DUE_FILTERS[option.value] ?? Boolean).length,
  }));
  const empty: EmptyStateProps = agenda.hasPlans
    ? { icon: 'checkmark-done', title: t('Nothing due'), message: t(NOTHING_DUE[view]) }
    : {
        icon: 'calendar-outline',
        title: t('No preventive work yet'),
        message: t('Work shows here once equipment or vehicles have plans.'),
        action: may('preventivePlan create') && { label: t('Add a plan'), onPress: () => nav.navigate('PlanForm') },
      };

  return (
    <>
      <ListFrame
        title={t('Agenda')}
        subtitle={t('Preventive work, as it comes due')}
        search={
          agenda.hasPlans ? { placeholder: t('Search plan or machine'), value: query, onChange: setQuery } : undefined
        }
        filters={
          agenda.hasPlans && (
            <>
              <PillBar>
                <Pills
                  options={optionsFrom(VIEWS)}
                  value={view}
                  onChange={(next) => nav.setParams({ view: next, day: undefined })}
                />
                {!isListed && <WorkFilters {...params} />}
              </PillBar>
              {isListed && (
                <PillBar>
                  <Pills
                    options={dueOptions}
                    value={params.due ?? ''}
                    onChange={(next) => nav.setParams({ due: next || undefined })}
                  />
                  <WorkFilters {...params} />
                </PillBar>
              )}
              {agenda.view === 'month' && (
                <MonthCalendar
                  day={day}
                  today={today}
                  jobsByDay={agenda.jobsByDay}
                  roomy={tablet && !openId}
                  onChoose={(next) => nav.setParams({ day: next })}
                />
              )}
              {agenda.view === 'year' && (
                <YearChart
                  roomy={tablet && !openId}
                  load={agenda.load}
                  chosen={agenda.week}
                  onChoose={({ from }) => nav.setParams({ day: from })}
                />
              )}
            </>
          )
        }
        onClearFilters={jobs.length === 0 && !!(query || params.unit || params.person) && clear}
        items={shown}
        groupOf={headings[view]}
        selectionActions={actions && selectionActions}
        row={row}
        empty={empty}
        pane={openId && <Detail key={openId} id={openId} />}
        tools={[
          PLAN_READERS.includes(db.actor.role) && {
            label: t('Plans'),
            icon: 'repeat',
            onPress: () => nav.navigate('Plans'),
          },
        ]}
      />
      {sheet}
    </>
  );
}
