import {
  assigneeName,
  estimateText,
  longDate,
  NOBODY,
  t,
  weekdayName,
  weekdayOf,
  weekOfPerson,
  type Task,
} from '@fmm/core';
import { jobRow } from '../../components/agenda/job-row';
import { ListFrame } from '../../components/frames/ListFrame';
import { cellTone, hoursText } from '../../components/handing-out/cell-look';
import { orderRow } from '../../components/work-orders/order-row';
import { useViewpoint } from '../../hooks/agenda/useOutlooks';
import { useWeek } from '../../hooks/handing-out/useWeek';
import { useWorkActions } from '../../hooks/handing-out/useWorkActions';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords } from '../../hooks/useRecords';
import { useNow } from '../../hooks/work-orders/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';
import { PlanDetail } from '../preventive/PlanScreen';
import { WorkOrderDetail } from '../work-orders/WorkOrderScreen';

const recordOf = ({ job, id }: Task): string =>
  job ? (job.ahead === 0 && job.outlook.orderId) || job.outlook.plan.id : id;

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
  const { openId, open } = useRecordPane((id) =>
    db.get('workOrder', id) ? nav.navigate('WorkOrder', { id }) : nav.navigate('Plan', { id }),
  );
  const Detail = db.get('workOrder', openId) ? WorkOrderDetail : PlanDetail;

  const row = (task: Task) => {
    const look = task.job ? jobRow(db, task.job, viewpoint.today) : orderRow(db, task.order, now);
    const unitId = (task.job ?? task.order).unitId;
    return {
      ...look,
      facts: [db.get('unit', unitId)?.name, task.minutes ? estimateText(task.minutes) : t('No estimated time')],
      current: recordOf(task) === openId,
      onPress: () => open(recordOf(task)),
    };
  };
  return (
    <>
      <ListFrame
        title={assigneeName(db, personId)}
        subtitle={t('Week of {date}', { date: longDate(week) })}
        count={cell && { count: hoursText(cell), label: t('Planned work'), icon: 'time', tone: cellTone(cell) }}
        items={cell?.tasks ?? []}
        groupOf={({ day }) => dotted(weekdayName(weekdayOf(day)), longDate(day))}
        row={row}
        empty={{
          icon: 'checkmark-done',
          title: t('Nothing due'),
          message: t('No work falls to them in this week.'),
          action: !!personId && { label: t('See unassigned work'), onPress: () => nav.setParams({ person: NOBODY }) },
        }}
        selectionActions={actions}
        pane={openId && <Detail key={openId} id={openId} />}
      />
      {sheet}
    </>
  );
}
