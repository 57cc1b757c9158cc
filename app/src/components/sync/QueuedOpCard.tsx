import { commandFor, fieldLabel, recordLabel, valueLabel, type QueuedOp } from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import type { Action, BadgeLook, Optional } from '../../types/look';
import { dotted } from '../../utils/lists';
import { Badge } from '../ui/Badge';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

const STATES: Record<QueuedOp['state'], BadgeLook> = {
  pending: { label: 'Pending', tone: 'amber' },
  applied: { label: 'Sent', tone: 'green' },
  noticed: { label: 'Saved', tone: 'blue' },
  failed: { label: 'Failed', tone: 'red' },
  rejected: { label: 'Refused', tone: 'red' },
  conflict: { label: 'Conflict', tone: 'red' },
};

/** Fields that the app fills in by itself, and that would tell the person nothing. */
const UNTYPED = new Set(['afterMovementId', 'occurrence', 'parentType', 'mime', 'sizeBytes', 'targetType']);

/** One change in the queue, with all that was typed, so that nothing is lost with it. */
export function QueuedOpCard({
  entry,
  note,
  actions = [],
}: {
  entry: QueuedOp;
  note?: string | false;
  actions?: Optional<Action>;
}) {
  const db = useRecords();
  const format = useFormat();
  const { op, state, reason } = entry;
  const act = commandFor(op)?.act ?? op.op;
  const typed = Object.entries(op.payload).filter(
    ([field, value]) => !UNTYPED.has(field) && (value !== null || op.op === 'update'),
  );
  return (
    <Card>
      <Row>
        <Stack grow gap="xs">
          <Heading level={3}>{act.charAt(0).toUpperCase() + act.slice(1)}</Heading>
          <Text variant="small" tone="secondary">
            {dotted(recordLabel(db, op.entity, op.entityId), format.time(op.createdAt))}
          </Text>
        </Stack>
        <Badge {...STATES[state]} />
      </Row>
      {!!(reason ?? note) && <Callout tone={STATES[state].tone}>{reason ?? note}</Callout>}
      <Stack gap="xs">
        {typed.map(([field, value]) => (
          <Text key={field} selectable>
            <Text tone="secondary">{fieldLabel(field)}: </Text>
            {valueLabel(db, field, value)}
          </Text>
        ))}
      </Stack>
      <ButtonRow actions={actions} />
    </Card>
  );
}
