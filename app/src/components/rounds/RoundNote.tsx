import { coded, t, type Round, type WorkOrder } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useDeviceState } from '../../hooks/sync/useDeviceState';
import type { Action } from '../../types/look';
import { SignatureView } from '../signatures/SignatureView';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';

export function RoundNote({ round: { note, signature }, action }: { round: Round; action?: Action | false }) {
  return (
    <Section title={t(coded('entity.round', 'Round'))} icon="flag" tone="green" action={action}>
      <Text>{note}</Text>
      {signature && <SignatureView signature={signature} />}
    </Section>
  );
}

/** On an order that a round finished: that round's note and signature. */
export function RoundOfOrder({ order }: { order: WorkOrder }) {
  const nav = useNav();
  const db = useRecords();
  const round = db.get('round', db.find('maintenanceRecord', 'workOrderId', order.id)[0]?.roundId);
  // An older round comes from the server with the order, and without its other machines.
  const isHere = useDeviceState(({ view }) => !!view.get('round', round?.id));
  if (!round) return null;
  const show = () => nav.push('FinishedRound', { id: round.id });
  return <RoundNote round={round} action={isHere && { label: t('See the round'), onPress: show }} />;
}
