import { isPressing, openOrderOf, plansOn, planStandings, t, type OnMachine } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { Section } from '../ui/Card';
import { PlanLine } from './PlanLine';

/** What is due on a machine, by this device's own reckoning. It shows nothing when nothing is. */
export function DueWork({ targetId }: OnMachine) {
  const db = useRecords();
  const due = planStandings(db, plansOn(db, targetId), useToday()).filter(
    ({ plan, due }) => isPressing(due) || openOrderOf(db, plan),
  );
  if (due.length === 0) return null;
  return (
    <Section title={t('Due work')} icon="alarm" tone={due[0]?.due.state === 'overdue' ? 'red' : 'amber'}>
      {due.map((standing) => (
        <PlanLine key={standing.id} standing={standing} />
      ))}
    </Section>
  );
}
