import { assigneeName, COMPLIANCE_RESULT_NAMES, machineOfDuty, t, unitName, type Duty } from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useWidthClass } from '../../theme';
import { dotted } from '../../utils/lists';
import { RecordRow, TableRows } from '../ui/RecordRow';
import { ShortList } from '../ui/ShortList';
import { Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { RESULT_LOOKS } from './compliance-look';

/** The work that was not done on time, the latest first. Each leads to its order, or else to its plan. */
export function Shortfalls({ duties, total }: { duties: readonly Duty[]; total: number }) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const { tablet, desktop } = useWidthClass();
  const row = (duty: Duty, at: number) => {
    const { result, settledAt } = duty;
    // An order that has left the device is fetched when it is opened.
    const orderId = db.wholeSince === null ? db.get('workOrder', duty.orderId)?.id : duty.orderId;
    const plan = db.get('preventivePlan', duty.planId);
    const outcome = dotted(
      t(COMPLIANCE_RESULT_NAMES[result]),
      settledAt && t('done {date}', { date: format.date(settledAt) ?? '' }),
    );
    const due = t('Due {date}', { date: format.date(duty.dueOn) ?? '' });
    const whereAndWho = [unitName(db, duty.unitId), assigneeName(db, duty.assigneeId)];
    // A phone's card has two lines for details, and a reason needs the second.
    const phoneFacts = duty.reason ? [] : whereAndWho;
    return (
      <RecordRow
        key={at}
        {...RESULT_LOOKS[result]}
        title={duty.title}
        subtitle={dotted(machineOfDuty(db, duty), duty.reason)}
        facts={tablet ? [due, ...whereAndWho] : phoneFacts}
        badges={[!tablet && { label: due, tone: 'grey' }, { label: outcome, tone: RESULT_LOOKS[result].tone }]}
        onPress={
          orderId
            ? () => nav.navigate('WorkOrder', { id: orderId })
            : plan && (() => nav.navigate('Plan', { id: plan.id }))
        }
      />
    );
  };
  return (
    <Stack gap="sm">
      <Heading>{t('Not done on time')}</Heading>
      {duties.length === 0 && <Text tone="secondary">{t('Everything was done on time.')}</Text>}
      <TableRows value={desktop}>
        <ShortList items={[...duties].reverse()} total={total}>
          {row}
        </ShortList>
      </TableRows>
    </Stack>
  );
}
