import { t, type Job, type RoundOfJobs, type CalendarDate, type DeviceView } from '@fmm/core';
import { jobRow } from '../agenda/job-row';
import type { RecordRowProps } from '../ui/RecordRow';
import { roundName } from './round-look';

/** A round reads as its most pressing job does, with its size and how far it has come. */
export function roundRow(db: DeviceView, job: Job, { jobs, done }: RoundOfJobs, today: CalendarDate): RecordRowProps {
  const { tone, facts = [], badges = [] } = jobRow(db, job, today);
  const oneAssignee = jobs.every(({ assigneeId }) => assigneeId === job.assigneeId);
  return {
    icon: 'walk',
    tone,
    title: roundName(db, job.unitId, jobs),
    subtitle: job.outlook.plan.title,
    facts: [false, oneAssignee ? facts[1] : t('Several people')],
    badges: [
      badges[0],
      done > 0 && {
        label: t('{done, number} of {count, number} visited', { done, count: jobs.length }),
        tone: 'violet',
      },
    ],
  };
}
