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
import { jobListing } from '../../components/agenda/job-listing';
import { MonthCalendar } from '../../components/agenda/MonthCalendar';
import { YearChart } from '../../components/agenda/YearChart';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { FilterPill } from '../../components/ui/OptionSheet';
import { Pills } from '../../components/ui/Pills';
import { DUE_FILTERS, useAgenda } from '../../hooks/agenda/useAgenda';
import { useWorkActions } from '../../hooks/handing-out/useWorkActions';
import { useListAddress, useParams } from '../../hooks/lists/useListAddress';
import { useOpenId } from '../../hooks/lists/useRecordPane';
import { useWorkerOptions } from '../../hooks/preventive/usePlanOptions';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useWidthClass } from '../../theme';
import { optionsFrom } from '../../utils/lists';
import { recordOfJob, useWorkPane } from './useWorkPane';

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

export function AgendaScreen() {
  const address = useListAddress('unit', 'person', 'due');
  const [params, setParams] = useParams('view', 'day');
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const { tablet } = useWidthClass();
  const agenda = useAgenda(
    { ...address.filters, ...params, view: params.view ?? (tablet ? 'list' : 'buildings') },
    address.query,
  );
  const { actions, sheet } = useWorkActions(db);
  const { view, jobs, day } = agenda;
  const shown: readonly BuildingJob[] = agenda.shown;
  const isListed = view === 'list' || view === 'buildings';

  const people = useWorkerOptions();
  const [openId] = useOpenId();
  const pane = useWorkPane((job: BuildingJob) => (job.round ? undefined : recordOfJob(job)));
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
        address={address}
        search={t('Search plan or machine')}
        views={{
          options: optionsFrom(VIEWS),
          value: view,
          onChange: (next) => setParams({ view: next, day: undefined }),
        }}
        filters={
          <>
            {isListed && <Pills options={dueOptions} {...address.filter('due')} value={address.filters.due ?? ''} />}
            <UnitFilter {...address.filter('unit')} />
            <FilterPill
              label={t('Person')}
              all={t('Everyone')}
              options={[{ value: NOBODY, label: t(coded('work.unassigned', 'Unassigned')) }, ...people]}
              {...address.filter('person')}
            />
          </>
        }
        isEmpty={!agenda.hasPlans}
        hasMatches={jobs.length > 0}
        listing={jobListing}
        pane={pane}
        opener={({ unitId, outlook }) =>
          () =>
            nav.navigate('Round', { unit: unitId, work: outlook.plan.title })
          }

        items={shown}
        groupOf={headings[view]}
        selectionActions={actions && selectionActions}
        empty={empty}
        tools={[
          PLAN_READERS.includes(db.actor.role) && {
            label: t('Plans'),
            icon: 'repeat',
            onPress: () => nav.navigate('Plans'),
          },
        ]}
      >
        {agenda.hasPlans && agenda.view === 'month' && (
          <MonthCalendar
            day={day}
            today={today}
            jobsByDay={agenda.jobsByDay}
            roomy={tablet && !openId}
            onChoose={(next) => setParams({ day: next })}
          />
        )}
        {agenda.hasPlans && agenda.view === 'year' && (
          <YearChart
            roomy={tablet && !openId}
            load={agenda.load}
            chosen={agenda.week}
            onChoose={({ from }) => setParams({ day: from })}
          />
        )}
      </ListFrame>
      {sheet}
    </>
  );
}
