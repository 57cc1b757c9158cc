import { machineCount, t, titleOf, userName, workOf, type MachineFacts, type Target, type WorkLink } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { RecordRow } from '../ui/RecordRow';
import { ShortList } from '../ui/ShortList';
import { STOP_LOOKS } from './round-look';

export function useShowMachine(): (type: Target, machine: Pick<MachineFacts, 'id'>) => void {
  const nav = useNav();
  return (type, { id }) => (type === 'vehicle' ? nav.push('Vehicle', { id }) : nav.push('Equipment', { id }));
}

/** The machines that a round or a visit served, each with the way to its own order or page. */
export function WorkRecords({ link, id }: { link: WorkLink; id: string }) {
  const nav = useNav();
  const db = useRecords();
  const showMachine = useShowMachine();
  const work = workOf(db, link, id);
  if (work.length === 0) return null;
  return (
    <Section title={machineCount(work.length)} icon="hardware-chip" tone="green">
      <ShortList items={work}>
        {({ record, machine }) => {
          const { workOrderId } = record;
          const failed =
            !!workOrderId && db.find('checklistAnswer', 'workOrderId', workOrderId).some((each) => each.failed);
          return (
            <RecordRow
              key={record.id}
              icon={failed ? 'close' : 'checkmark'}
              tone={failed ? 'red' : 'green'}
              title={machine.label}
              subtitle={machine.room}
              facts={[link === 'roundId' ? userName(db, record.doneBy) : titleOf(record)]}
              badges={[failed && { label: t(STOP_LOOKS.failed.name), tone: 'red' }]}
              onPress={() =>
                workOrderId ? nav.push('WorkOrder', { id: workOrderId }) : showMachine(record.targetType, machine)
              }
            />
          );
        }}
      </ShortList>
    </Section>
  );
}
