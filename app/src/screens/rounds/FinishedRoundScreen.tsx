import { machineFacts, t, unitName, userName } from '@fmm/core';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { RoundNote } from '../../components/rounds/RoundNote';
import { useShowMachine, WorkRecords } from '../../components/rounds/WorkRecords';
import { Section } from '../../components/ui/Card';
import { RecordRow } from '../../components/ui/RecordRow';
import { ShortList } from '../../components/ui/ShortList';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export function FinishedRoundScreen({ route }: ScreenProps<'FinishedRound'>) {
  const db = useRecords();
  const format = useFormat();
  const showMachine = useShowMachine();
  const round = db.get('round', route.params.id);
  if (!round) return <NotFound entity="round" />;
  const { id, title, unitId, finishedAt, createdBy, notFoundIds } = round;
  return (
    <DetailFrame
      icon="flag"
      title={title}
      subtitle={dotted(unitName(db, unitId), format.time(finishedAt), userName(db, createdBy))}
      badges={[{ label: t('Round finished'), tone: 'green' }]}
      pending={db.isPending('round', id)}
    >
      <RoundNote round={round} />
      {notFoundIds.length > 0 && (
        <Section title={t('Machines not found')} icon="help" tone="amber">
          <ShortList items={notFoundIds}>
            {(targetId) => {
              const targetType = db.get('vehicle', targetId) ? 'vehicle' : 'equipment';
              const machine = machineFacts(db, { targetType, targetId });
              const row = { title: machine.label, subtitle: machine.room };
              return (
                <RecordRow
                  key={targetId}
                  icon="help"
                  tone="amber"
                  {...row}
                  onPress={() => showMachine(targetType, machine)}
                />
              );
            }}
          </ShortList>
        </Section>
      )}
      <WorkRecords link="roundId" id={id} />
    </DetailFrame>
  );
}
