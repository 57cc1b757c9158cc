import {
  assetHistory,
  reasonOf,
  routeLabel,
  t,
  titleOf,
  transferTitle,
  unitName,
  userName,
  type Asset,
  type AssetEvent,
  type AssetMovement,
  type AssetStatus,
  type Intent,
} from '@fmm/core';
import { useMemo } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useCustodyEntry } from '../../hooks/custody/useCustodyEntry';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { Action } from '../../types/look';
import { dotted, present } from '../../utils/lists';
import { PastNotice } from '../history/PastNotice';
import { Section } from '../ui/Card';
import { Timeline, type TimelineEntry } from '../ui/Timeline';
import { assetBadge } from './asset-look';

function roomsText({ fromLocation, toLocation }: Pick<AssetMovement, 'fromLocation' | 'toLocation'>): string | null {
  if (fromLocation && toLocation) return `${fromLocation} → ${toLocation}`;
  return fromLocation
    ? t('Out of {room}', { room: fromLocation })
    : toLocation && t('Into {room}', { room: toLocation });
}

function useUndo(asset: Asset): Action | false {
  const { allows, perform } = useChanges();
  const { ask } = useFeedback();
  const db = useRecords();
  const last = db.get('assetMovement', asset.lastMovementId);
  if (!last) return false;
  const oldPlace = present([unitName(db, last.fromUnitId), last.fromLocation]).join(', ');
  const reversal = (reason?: string): Intent => ['asset reverse', asset.id, { movementId: last.id, reason }];
  const onPress = async () => {
    const reason = await ask({
      title: t('Undo the last move?'),
      message: t('The asset goes back to {oldPlace}. The history shows the move and its reverse.', { oldPlace }),
      label: t('Reason (optional)'),
      optional: true,
      confirm: t('Undo the move'),
    });
    if (reason !== null) await perform(t('Move undone'), reversal(reason));
  };
  return allows(reversal()) && { label: t('Undo last move'), onPress };
}

/** Moves, status changes and maintenance on one line of time. */
export function AssetHistory({ asset }: { asset: Asset }) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const undo = useUndo(asset);
  const custodyEntry = useCustodyEntry();
  const events = useMemo(() => assetHistory(db, asset.id), [db, asset.id]);
  const byline = (userId: string, at: string) => dotted(userName(db, userId), format.time(at));

  const moveEntry = (movement: AssetMovement): TimelineEntry => {
    const { id, transferId, reversesId } = movement;
    const transfer = db.get('transfer', transferId);
    const movedBy = byline(movement.userId, movement.movedAt);
    const facts = [
      reasonOf(movement),
      roomsText(movement),
      movement.returnBy && t('Due back on {date}', { date: format.date(movement.returnBy) }),
      reversesId && t('Reverses the move before it'),
      movement.stocktakeId && t('Correction from a count'),
      transferId && !transfer && transferTitle({ number: movement.transferNumber }),
      transfer?.withReceipt &&
        t('Sent by {user} on {date}', {
          user: userName(db, transfer.createdBy),
          date: format.date(transfer.createdAt),
        }),
    ];
    return {
      key: id,
      icon: reversesId ? 'arrow-undo' : 'swap-horizontal',
      tone: 'blue',
      title: routeLabel(db, movement),
      detail: present(facts).join('\n'),
      byline: transfer?.withReceipt ? t('Accepted by {byline}', { byline: movedBy }) : movedBy,
      pending: db.isPending('assetMovement', id),
      action: transfer && { label: transferTitle(transfer), onPress: () => nav.push('Transfer', { id: transfer.id }) },
    };
  };

  const entryOf = (event: AssetEvent): TimelineEntry => {
    if (event.kind === 'move') return moveEntry(event.movement);
    if (event.kind === 'room') {
      const { id, renamed, createdBy } = event.change;
      return {
        key: id,
        icon: 'location',
        tone: 'green',
        title: renamed ? t('Room renamed') : t('Change of room'),
        detail: roomsText(event.change),
        byline: byline(createdBy, event.at),
        pending: db.isPending('roomChange', id),
      };
    }
    if (event.kind === 'custody') return custodyEntry(event);
    if (event.kind === 'status') {
      const { id, to, userId } = event.change;
      const { label, tone } = assetBadge(to as AssetStatus);
      const pending = db.isPending('statusChange', id);
      return {
        key: id,
        icon: 'flag',
        tone,
        title: label,
        detail: reasonOf(event.change),
        byline: byline(userId, event.at),
        pending,
      };
    }
    if (event.kind === 'turnedBack') {
      const { transfer, answer } = event;
      return {
        key: transfer.id,
        icon: 'hand-left',
        tone: 'red',
        title: t('{outcome, select, refused {Refused} other {Recalled}} on transfer #{number}', {
          outcome: answer.outcome,
          number: transfer.number ?? '…',
        }),
        detail: answer.note,
        byline: byline(answer.userId, event.at),
      };
    }
    const { id, kind, notes, costCents, createdBy, workOrderId } = event.record;
    const order = db.get('workOrder', workOrderId);
    return {
      key: id,
      icon: 'construct',
      tone: 'amber',
      title: kind === 'preventive' ? t('Preventive maintenance') : t('Corrective maintenance'),
      detail: present([
        notes || (order && titleOf(order)),
        costCents > 0 && t('Cost: {amount}', { amount: format.money(costCents) ?? '' }),
      ]).join('\n'),
      byline: byline(createdBy, event.at),
      pending: db.isPending('maintenanceRecord', id),
    };
  };

  const registered: TimelineEntry = {
    key: asset.id,
    icon: 'add',
    tone: 'grey',
    title: t('Registered'),
    byline: byline(asset.createdBy, asset.createdAt),
  };
  return (
    <Section title={t('History')} icon="time" tone="green" action={undo}>
      <PastNotice gap="work" />
      <Timeline entries={[...events.map(entryOf), registered]} empty="" />
    </Section>
  );
}
