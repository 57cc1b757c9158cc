import {
  ableAssignee,
  awaitedPlan,
  coded,
  dueMeterOf,
  dueText,
  entityName,
  expectedCover,
  isPressing,
  isUnderWay,
  lastMeterOf,
  machineName,
  machineOf,
  meterOf,
  meterText,
  onMeterOfThen,
  openOrderOf,
  ORDER_STATUS_NAMES,
  orderNumber,
  planDue,
  postponeReasonOf,
  recordLabel,
  t,
  unitName,
  userName,
} from '@fmm/core';
import { useState } from 'react';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { PastOf } from '../../components/history/PastOf';
import { DUE_TONES, dueBadge, PLAN_ICON } from '../../components/preventive/plan-look';
import { PlanHistory } from '../../components/preventive/PlanHistory';
import { PlanSchedule } from '../../components/preventive/PlanSchedule';
import { PostponeSheet, RecordWorkSheet, RestartSheet } from '../../components/preventive/PlanSheets';
import { RoutineDetails } from '../../components/preventive/RoutineDetails';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { useSkipWork } from '../../hooks/preventive/useSkipWork';
import { useStartWork } from '../../hooks/preventive/useStartWork';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const PlanScreen = ({ route }: ScreenProps<'Plan'>) => <PlanDetail key={route.params.id} id={route.params.id} />;

export function PlanDetail({ id }: { id: string }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const format = useFormat();
  const { perform } = useChanges();
  const workOn = useStartWork();
  const skip = useSkipWork();
  const [sheet, setSheet] = useState<'postpone' | 'record' | 'restart'>();
  const deleteTool = useDeleteTool('preventivePlan', id, useLeave());
  const plan = db.get('preventivePlan', id);
  const machine = plan && machineOf(db, plan);
  if (!plan || !machine) return <NotFound entity="preventivePlan" />;

  const { targetType, templateId } = plan;
  const due = planDue(plan, meterOf(machine), today);
  const order = openOrderOf(db, plan);
  const postponeReason = postponeReasonOf(db, plan);
  const assigneeId = ableAssignee(db, plan.assigneeId, machine.unitId);
  const waitsFor = awaitedPlan(db, plan, due, today);
  const work = workOn(plan);
  const early = !order && (!isPressing(due) || !!waitsFor);
  const lastReading = onMeterOfThen(machine, lastMeterOf(plan), plan.lastDoneAt ?? plan.createdAt);
  const maySteer = may('preventivePlan skip') && (plan.active || !!order);
  const willWaitFor = plan.opensOn ? expectedCover(db, plan, today) : undefined;
  const restart = () =>
    (plan.nextDueAt ?? today) < today
      ? setSheet('restart')
      : perform(t('Running again'), ['preventivePlan update', id, { active: true }]);
  const close = () => setSheet(undefined);

  return (
    <DetailFrame
      icon={PLAN_ICON}
      title={plan.title}
      subtitle={dotted(machineName(machine), unitName(db, machine.unitId))}
      badges={[
        dueBadge(due.state),
        !!plan.postponedTo && { label: t(coded('plan.postponed', 'Postponed')), tone: 'violet' },
      ]}
      pending={db.isPending('preventivePlan', id)}
      tools={[
        may('preventivePlan update') && {
          label: t('Edit'),
          icon: 'create-outline',
          onPress: () => nav.navigate('PlanForm', { id }),
        },
        deleteTool,
      ]}
      actions={[
        work && (early ? { ...work, label: t('Start now'), kind: 'secondary' } : work),
        plan.active &&
          !isUnderWay(db, plan) &&
          may('preventivePlan record') && {
            label: t('Record work'),
            icon: 'document-text-outline',
            onPress: () => setSheet('record'),
          },
        maySteer &&
          !postponeReason && { label: t('Postpone'), icon: 'calendar-outline', onPress: () => setSheet('postpone') },
        maySteer && {
          label: t(coded('plan.skip', 'Skip')),
          icon: 'play-skip-forward-outline',
          onPress: () => skip(plan),
        },
        !plan.active &&
          may('preventivePlan update') && {
            label: t('Start the plan again'),
            icon: 'refresh',
            onPress: restart,
          },
      ]}
    >
      {waitsFor && (
        <Callout>{t('This waits for {title}, whose order will settle it too.', { title: waitsFor.title })}</Callout>
      )}
      <Columns
        first={
          <>
            <Section title={dueText(plan, due, today)} icon="alarm" tone={DUE_TONES[due.state]}>
              <InfoRow
                icon={targetType === 'vehicle' ? 'car-outline' : 'hardware-chip-outline'}
                label={targetType === 'vehicle' ? t('Vehicle') : t(entityName('equipment'))}
                value={machineName(machine)}
                onPress={() =>
                  targetType === 'vehicle'
                    ? nav.navigate('Vehicle', { id: machine.id })
                    : nav.navigate('Equipment', { id: machine.id })
                }
              />
              {dueMeterOf(plan) !== null && (
                <InfoRow
                  icon="speedometer-outline"
                  label={t('Its meter shows')}
                  value={meterText(targetType, meterOf(machine))}
                />
              )}
              {order && (
                <InfoRow
                  icon="clipboard-outline"
                  label={t('Its order')}
                  value={dotted(
                    orderNumber(order),
                    t(ORDER_STATUS_NAMES[order.status]),
                    order.assigneeId && userName(db, order.assigneeId),
                  )}
                  onPress={() => nav.navigate('WorkOrder', { id: order.id })}
                />
              )}
              {willWaitFor ? (
                <InfoRow
                  icon="layers-outline"
                  label={t('No order of its own: it will be done with')}
                  value={willWaitFor.title}
                />
              ) : (
                <InfoRow icon="clipboard-outline" label={t('Its order opens')} value={format.date(plan.opensOn)} />
              )}
              <InfoRow icon="calendar-outline" label={t('Why it was postponed')} value={postponeReason} />
              <InfoRow
                icon="checkmark-done-outline"
                label={t('Last done')}
                value={dotted(format.date(plan.lastDoneAt), lastReading !== null && meterText(targetType, lastReading))}
              />
            </Section>
            <PlanSchedule plan={plan} />
          </>
        }
        second={
          <>
            <RoutineDetails routine={plan}>
              <InfoRow
                icon="person-outline"
                label={t('Assignee')}
                value={
                  assigneeId
                    ? userName(db, assigneeId)
                    : plan.assigneeId && t('Nobody, as its assignee doesn’t work in this unit')
                }
              />
              <InfoRow
                icon="briefcase-outline"
                label={t('Contract')}
                value={plan.contractId && recordLabel(db, 'contract', plan.contractId)}
              />
              {!!templateId && !!db.get('planTemplate', templateId) && (
                <InfoRow
                  icon="copy-outline"
                  label={t('Template')}
                  value={db.get('planTemplate', templateId)?.title}
                  onPress={() => nav.navigate('Template', { id: templateId })}
                />
              )}
            </RoutineDetails>
          </>
        }
      />
      <PastOf entity="preventivePlan" id={id}>
        <PlanHistory plan={plan} />
      </PastOf>
      {sheet === 'postpone' && <PostponeSheet plan={plan} onClose={close} />}
      {sheet === 'record' && <RecordWorkSheet plan={plan} onClose={close} />}
      {sheet === 'restart' && <RestartSheet plan={plan} onClose={close} />}
    </DetailFrame>
  );
}
