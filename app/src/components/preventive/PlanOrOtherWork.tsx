import {
  currentOrderId,
  dueText,
  intervalText,
  isUnderWay,
  plansOn,
  planStandings,
  t,
  type PreventivePlan,
} from '@fmm/core';
import { useState, type ReactNode } from 'react';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { RecordRow } from '../ui/RecordRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DUE_TONES, PLAN_ICON } from './plan-look';
import { RecordWorkSheet } from './PlanSheets';

const OTHER_WORK = 'other';

interface PlanOrOtherWorkProps {
  targetId: string;
  onClose: () => void;
  /** The form for work that belongs to no plan. */
  children: ReactNode;
}

/** Work moves a plan on only if it is recorded on that plan, so a machine that has plans asks which it was. */
export function PlanOrOtherWork({ targetId, onClose, children }: PlanOrOtherWorkProps) {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const standings = planStandings(db, plansOn(db, targetId), today).filter(({ plan }) => plan.active);
  const [chosen, setChosen] = useState(standings.length > 0 ? undefined : OTHER_WORK);
  if (chosen === OTHER_WORK) return children;
  const chosenPlan = db.get('preventivePlan', chosen);
  if (chosenPlan) return <RecordWorkSheet plan={chosenPlan} onClose={onClose} />;
  const choose = (plan: PreventivePlan) => {
    if (!isUnderWay(db, plan)) return setChosen(plan.id);
    onClose();
    nav.navigate('WorkOrder', { id: currentOrderId(plan) });
  };
  return (
    <Sheet title={t('Which work was done?')} onClose={onClose}>
      <Text tone="secondary">{t('Choose a plan if this was its service, and it moves on to its next date.')}</Text>
      {standings.map(({ id, plan, due }) => (
        <RecordRow
          key={id}
          icon={PLAN_ICON}
          tone={DUE_TONES[due.state]}
          title={plan.title}
          facts={[intervalText(plan), dueText(plan, due, today)]}
          badges={[isUnderWay(db, plan) && { label: t('Under way: finish its order'), tone: 'violet' }]}
          onPress={() => choose(plan)}
        />
      ))}
      <RecordRow
        icon="construct"
        tone="grey"
        title={t('Something else')}
        subtitle={t('A repair, or other work that moves no plan')}
        onPress={() => setChosen(OTHER_WORK)}
      />
    </Sheet>
  );
}
