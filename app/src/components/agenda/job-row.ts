import {
  assigneeName,
  dueText,
  isJobOverdue,
  ORDER_STATUS_NAMES,
  shortDate,
  t,
  unitName,
  type CalendarDate,
  type DeviceView,
  type Job,
} from '@fmm/core';
import type { Tone } from '../../theme';
import type { RecordRowProps } from '../ui/RecordRow';

const GROUP_TONES = { overdue: 'red', today: 'amber', week: 'blue', later: 'grey' } as const;

function whenText(job: Job, today: CalendarDate): string {
  const { outlook, ahead, dueOn, estimated } = job;
  if (estimated && dueOn && !isJobOverdue(job))
    return dueOn === today ? t('Any day now') : t('About {date}', { date: shortDate(dueOn) });
  return ahead > 0 && dueOn ? t('Due {date}', { date: shortDate(dueOn) }) : dueText(outlook.plan, outlook.due, today);
}

export function jobRow(db: DeviceView, job: Job, today: CalendarDate): RecordRowProps {
  const { plan, machine, group, orderId } = job.outlook;
  const tone: Tone = job.ahead === 0 ? GROUP_TONES[group] : 'grey';
  const status = job.ahead === 0 && db.get('workOrder', orderId)?.status;
  return {
    icon: plan.targetType === 'vehicle' ? 'car' : 'calendar',
    tone: tone === 'grey' ? 'green' : tone,
    title: plan.title,
    subtitle: machine,
    facts: [unitName(db, job.unitId), assigneeName(db, job.assigneeId)],
    badges: [
      { label: whenText(job, today), tone },
      status === 'in_progress' && { label: t(ORDER_STATUS_NAMES[status]), tone: 'violet' },
      status === 'waiting' && { label: t(ORDER_STATUS_NAMES[status]), tone: 'amber' },
    ],
  };
}
