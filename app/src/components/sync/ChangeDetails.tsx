import {
  capitalised,
  changeTitle,
  coded,
  commandFor,
  isCalendarDate,
  isInstant,
  t,
  typedValues,
  valueLabel,
  whoChangedIt,
  type Message,
  type QueuedOp,
  type TypedValue,
} from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import type { Tone } from '../../theme';
import { dotted } from '../../utils/lists';
import { Badge } from '../ui/Badge';
import { Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

export const CHANGE_LOOKS: Record<QueuedOp['state'], { label: Message; tone: Tone }> = {
  pending: { label: coded('changeState.pending', 'Pending'), tone: 'amber' },
  applied: { label: coded('changeState.applied', 'Sent'), tone: 'green' },
  noticed: { label: coded('changeState.noticed', 'Saved'), tone: 'blue' },
  failed: { label: coded('changeState.failed', 'Failed'), tone: 'red' },
  rejected: { label: coded('changeState.rejected', 'Refused'), tone: 'red' },
  conflict: { label: coded('changeState.conflict', 'Overtaken'), tone: 'red' },
};

/** One change in the queue, with all that was typed, so that nothing is lost with it. */
export function ChangeDetails({ entry }: { entry: QueuedOp }) {
  const db = useRecords();
  const format = useFormat();
  const { op } = entry;
  const { label, tone } = CHANGE_LOOKS[entry.state];
  const act = commandFor(op)?.act;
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
            {dotted(act && capitalised(t(act)), format.time(op.createdAt))}
          </Text>
        </Stack>
        <Badge label={t(label)} tone={tone} />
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
