import {
  assigneeName,
  estimateText,
  orderTargetLabel,
  t,
  titleOf,
  unitName,
  type BuildingJob,
  type Instant,
  type Task,
} from '@fmm/core';
import type { Listing } from '../../types/listing';
import { DUE_WORDS, statusColumn, TALLY, unitColumn } from '../lists/columns';
import { roundRow } from '../rounds/round-row';
import { orderRow } from '../work-orders/order-row';
import { jobRow } from './job-row';

export const jobListing: Listing<BuildingJob> = ({ db, today }) => {
  const card = (job: BuildingJob) => (job.round ? roundRow(db, job, job.round, today) : jobRow(db, job, today));
  return {
    name: 'agenda',
    columns: [
      { id: 'title', title: t('Plan'), width: 160, value: ({ outlook }) => outlook.plan.title },
      {
        id: 'machine',
        title: t('Machine'),
        width: 150,
        stays: true,
        value: (job) => (job.round ? card(job).title : job.outlook.machine),
      },
      unitColumn(db, ({ unitId }) => unitId),
      {
        id: 'assignee',
        title: t('Assignee'),
        value: ({ round, assigneeId }) =>
          round?.jobs.some((job) => job.assigneeId !== assigneeId) ? t('Several people') : assigneeName(db, assigneeId),
      },
      { id: 'due', title: t('Due date'), kind: 'date', value: ({ dueOn }) => dueOn },
      { ...statusColumn<BuildingJob>((job) => card(job).badges ?? []), ...DUE_WORDS, rank: ({ dueOn }) => dueOn },
    ],
    card,
  };
};

/** A person's week, in which jobs and orders stand together. */
export const taskListing =
  (now: Instant): Listing<Task> =>
  ({ db, today }) => {
    const look = ({ job, order }: Task) => (job ? jobRow(db, job, today) : orderRow(db, order, now));
    const unitIdOf = ({ job, order }: Task) => (job ?? order).unitId;
    return {
      name: 'week-of-work',
      columns: [
        {
          id: 'title',
          title: t('Title'),
          width: 160,
          value: ({ job, order }) => (job ? job.outlook.plan.title : titleOf(order)),
        },
        {
          id: 'machine',
          title: t('Machine'),
          width: 150,
          stays: true,
          value: ({ job, order }) => (job ? job.outlook.machine : orderTargetLabel(db, order)),
        },
        unitColumn(db, unitIdOf),
        { id: 'date', title: t('Date'), kind: 'date', value: ({ day }) => day },
        { id: 'minutes', title: t('Minutes'), ...TALLY, value: ({ minutes }) => minutes },
        { ...statusColumn<Task>((task) => look(task).badges ?? []), ...DUE_WORDS },
      ],
      card: (task) => ({
        ...look(task),
        facts: [unitName(db, unitIdOf(task)), task.minutes ? estimateText(task.minutes) : t('No estimated time')],
      }),
    };
  };
