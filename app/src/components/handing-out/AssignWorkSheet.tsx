import {
  assigneeName,
  assigning,
  canDoPlanWork,
  dayAndMonth,
  firstDayOf,
  NOBODY,
  ROLE_NAMES,
  t,
  TOGETHER_FORMS,
  weeksOfPeople,
  weekStartOf,
} from '@fmm/core';
import { useMemo } from 'react';
import { useViewpoint } from '../../hooks/agenda/useOutlooks';
import { useRecords } from '../../hooks/useRecords';
import type { Option } from '../../types/look';
import { dotted } from '../../utils/lists';
import { ChoiceField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { hoursText } from './cell-look';
import { PlanReach, type WorkSheetProps } from './PlanReach';

export function AssignWorkSheet({ work, apply, onClose }: WorkSheetProps) {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const week = weekStartOf(firstDayOf(work, viewpoint.today, viewpoint.timeZone));
  const people = useMemo(
    () =>
      weeksOfPeople(db, viewpoint, week, 1).flatMap(({ person, cells: [cell] }): Option[] =>
        person && cell && canDoPlanWork(person)
          ? [
              {
                value: person.id,
                label: person.displayName,
                detail: dotted(t(ROLE_NAMES[person.role]), hoursText(cell)),
              },
            ]
          : [],
      ),
    [db, viewpoint, week],
  );
  const nobody = work.some(({ order }) => order) ? [] : [{ value: NOBODY, label: assigneeName(db, null) }];
  return (
    <FormSheet
      title={t('Assign {count, number} selected', { count: work.length })}
      saveLabel={t('Assign')}
      initial={{ assigneeId: null as string | null, withPlans: false }}
      schema={TOGETHER_FORMS.assign}
      onSave={({ assigneeId, withPlans }) => apply(assigning(assigneeId === NOBODY ? null : assigneeId, withPlans))}
      onClose={onClose}
    >
      <ChoiceField
        name="assigneeId"
        label={t('Assignee')}
        hint={t('Each person is shown with their hours in the week of {date}.', { date: dayAndMonth(week) })}
        options={[...people, ...nobody]}
      />
      <PlanReach work={work} />
    </FormSheet>
  );
}
