import {
  assigneeName,
  dueRank,
  dueText,
  intervalText,
  machineName,
  planCount,
  plansFromTemplate,
  planTable,
  t,
  type PlanStanding,
  type Routine,
} from '@fmm/core';
import type { Listing } from '../../types/listing';
import { DUE_WORDS, statusColumn, TALLY, unitColumn } from '../lists/columns';
import { DUE_TONES, dueBadge, PLAN_ICON, TEMPLATE_ICON } from './plan-look';

export const planListing: Listing<PlanStanding> = ({ db, today }) => ({
  name: 'plans',
  entity: 'preventivePlan',
  columns: [
    { id: 'title', title: t('Plan'), width: 160, value: ({ plan }) => plan.title },
    {
      id: 'machine',
      title: t('Machine'),
      width: 150,
      stays: true,
      onCard: true,
      value: ({ machine }) => machineName(machine),
    },
    unitColumn(db, ({ machine }) => machine.unitId),
    { id: 'interval', title: t('Interval'), width: 170, onCard: true, value: ({ plan }) => intervalText(plan) },
    { id: 'assignee', title: t('Assignee'), value: ({ plan }) => assigneeName(db, plan.assigneeId) },
    {
      id: 'contract',
      title: t('Contract'),
      optional: true,
      value: ({ plan }) => db.get('contract', plan.contractId)?.supplierName,
    },
    { id: 'due', title: t('Due date'), kind: 'date', optional: true, value: ({ due }) => due.dueOn },
    {
      ...statusColumn<PlanStanding>(({ plan, due }) => [
        due.state === 'stopped' || due.state === 'paused'
          ? dueBadge(due.state)
          : { label: dueText(plan, due, today), tone: DUE_TONES[due.state] },
      ]),
      ...DUE_WORDS,
      rank: ({ due }) => dueRank(due),
    },
  ],
  card: ({ due }) => ({ icon: PLAN_ICON, tone: DUE_TONES[due.state] }),
  sheet: (standings) =>
    planTable(
      db,
      standings.map(({ plan }) => plan),
    ),
});

export type ListedTemplate = Routine & { id: string; starter?: boolean };

export const templateListing: Listing<ListedTemplate> = ({ db }) => {
  // None is left unsaid, since there may be plans in units that the person doesn't see.
  const uses = ({ id, starter }: ListedTemplate) => (!starter && plansFromTemplate(db, id).length) || null;
  return {
    name: 'templates',
    entity: 'planTemplate',
    columns: [
      { id: 'title', title: t('Title'), value: ({ title }) => title },
      { id: 'interval', title: t('Interval'), width: 200, onCard: true, value: intervalText },
      {
        id: 'steps',
        title: t('Steps'),
        kind: 'number',
        value: ({ checklist }) => checklist.length,
        onCard: ({ checklist }) => t('{count, plural, one {# step} other {# steps}}', { count: checklist.length }),
      },
      { id: 'plans', title: t('Plans'), ...TALLY, value: uses },
    ],
    card: (template) => {
      const count = uses(template);
      return template.starter
        ? { icon: 'bulb', tone: 'amber' }
        : { icon: TEMPLATE_ICON, tone: 'green', badges: [!!count && { label: planCount(count), tone: 'blue' }] };
    },
  };
};
