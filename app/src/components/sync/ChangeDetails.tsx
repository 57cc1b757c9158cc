import {
  capitalised,
  changeTitle,
  commandFor,
  isCalendarDate,
  isInstant,
  typedValues,
  valueLabel,
  whoChangedIt,
  type QueuedOp,
  type TypedValue,
  t,
  worded,
} from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import type { BadgeLook } from '../../types/look';
import { dotted } from '../../utils/lists';
import { Badge } from '../ui/Badge';
import { Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

export const CHANGE_LOOKS: Record<QueuedOp['state'], BadgeLook> = {
  pending: { label: 'Pending', tone: 'amber' },
  applied: { label: 'Sent', tone: 'green' },
  noticed: { label: 'Saved', tone: 'blue' },
  failed: { label: 'Failed', tone: 'red' },
  rejected: { label: 'Refused', tone: 'red' },
  conflict: { label: 'Overtaken', tone: 'red' },
};

/** One change in the queue, with all that was typed, so that nothing is lost with it. */
export function ChangeDetails({ entry }: { entry: QueuedOp }) {
  const db = useRecords();
  const format = useFormat();
  const { op } = entry;
  const who = whoChangedIt(db, entry, format.time);
  const inWords = ({ kind, path, value }: TypedValue) => {
    if (typeof value === 'string' && kind !== 'text' && (isCalendarDate(value) || isInstant(value)))
      return format.date(value);
    return valueLabel(db, path, value);
  };
  // An empty field says something only in an edit, where it was cleared.
  const typed = typedValues(op).filter(({ value }) => op.op === 'update' || (value !== null && value !== ''));
  return (
    <Stack gap="sm">
      <Row>
        <Stack grow gap="xs">
          <Heading level={3}>{changeTitle(db, entry)}</Heading>
          <Text variant="small" tone="secondary">
            {dotted(capitalised(t(worded(commandFor(op)?.act ?? op.op))), format.time(op.createdAt))}
          </Text>
        </Stack>
        <Badge {...CHANGE_LOOKS[entry.state]} />
      </Row>
      {!!who && <Text variant="label">{who}</Text>}
      {typed.length > 0 && (
        <Stack gap="xs">
          {typed.map((each) => (
            <Text key={each.path} selectable>
              <Text tone="secondary">{each.label}: </Text>
              {inWords(each)}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}
