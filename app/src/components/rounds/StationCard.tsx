import { isWaiting, roomText, t, userName, type Station } from '@fmm/core';
import type { StationWork } from '../../hooks/rounds/useStation';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { space } from '../../theme';
import { dotted } from '../../utils/lists';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { STOP_LOOKS } from './round-look';
import { StationMeter, StationStep } from './StationStep';

/** The machine in hand: where it is, how to know it, and its steps. */
export function StationCard({ station, work }: { station: Station; work: StationWork }) {
  const db = useRecords();
  const format = useFormat();
  const { machine, state, stop, outlook } = station;
  const { plan, assigneeId } = outlook;
  const waiting = isWaiting(station);
  const theirs = waiting && assigneeId !== null && assigneeId !== db.actor.id;
  const details = dotted(
    !!machine.tag && machine.name,
    machine.capacity,
    machine.serial,
    theirs && t("{name}'s job", { name: userName(db, assigneeId) }),
  );
  return (
    <Card style={{ gap: space.sm }}>
      <Stack gap="xs" aria-live="polite">
        <Row gap="xs">
          <Icon name="location" size={16} tone="blue" />
          <Text variant="label" tone="blue" style={{ flexShrink: 1 }}>
            {roomText(machine)}
          </Text>
        </Row>
        <Heading variant="hero">{machine.tag || machine.name}</Heading>
        {!!details && <Text tone="secondary">{details}</Text>}
      </Stack>
      {stop && (
        <Callout tone={waiting ? 'amber' : STOP_LOOKS[state].tone}>
          {waiting
            ? t('The round of {date} did not find it.', { date: format.date(stop.at) })
            : dotted(t(STOP_LOOKS[state].name), userName(db, stop.userId), format.time(stop.at))}
        </Callout>
      )}
      {state !== 'notFound' &&
        work.lines.map((line) => <StationStep key={line.step.id} line={line} work={work} editable={waiting} />)}
      {waiting && work.hasMeter && <StationMeter meter={plan} work={work} />}
      {waiting && !!plan.instructions && (
        <Text variant="small" tone="secondary">
          {plan.instructions}
        </Text>
      )}
    </Card>
  );
}
