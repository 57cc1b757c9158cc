import { assigneeName, longDate, NOBODY, t, weekdayName, weekdayOf, weekOfPerson, type Task } from '@fmm/core';
import { taskListing } from '../../components/agenda/job-listing';
import { ListFrame } from '../../components/frames/ListFrame';
import { hoursText } from '../../components/handing-out/cell-look';
import { useViewpoint } from '../../hooks/agenda/useOutlooks';
import { useWeek } from '../../hooks/handing-out/useWeek';
import { useWorkActions } from '../../hooks/handing-out/useWorkActions';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';
import { recordOfJob, useWorkPane } from '../agenda/useWorkPane';

/** One cell of the workload grid. */
export function WeekOfWorkScreen({ route }: ScreenProps<'WeekOfWork'>) {
  const { person = NOBODY } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const now = useNow();
  const viewpoint = useViewpoint();
  const week = useWeek(route.params?.week);
  const personId = person === NOBODY ? null : person;
  const cell = weekOfPerson(db, viewpoint, week, personId);
  const { actions, sheet } = useWorkActions(db);
  const pane = useWorkPane(({ job, id }: Task) => (job ? recordOfJob(job) : id));
  return (
    <>
      <ListFrame
        title={assigneeName(db, personId)}
        subtitle={dotted(t('Week of {date}', { date: longDate(week) }), cell && hoursText(cell))}
        listing={taskListing(now)}
        pane={pane}
        items={cell?.tasks ?? []}
        groupOf={({ day }) => dotted(weekdayName(weekdayOf(day)), longDate(day))}
        empty={{
          icon: 'checkmark-done',
          title: t('Nothing due'),
          message: t('No work falls to them in this week.'),
          action: !!personId && { label: t('See unassigned work'), onPress: () => nav.setParams({ person: NOBODY }) },
        }}
        selectionActions={actions}
      />
      {sheet}
    </>
  );
}
