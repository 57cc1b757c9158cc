import { t, type RoundKey, type Station } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { ProgressBar } from '../ui/ProgressBar';
import { Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { checkedText, roundName, tallyOf } from './round-look';

/** It keeps its height as the round goes on, so that nothing below it moves. */
export function RoundHeading({ round, stations }: { round: RoundKey; stations: readonly Station[] }) {
  const { checked, failed, waiting } = tallyOf(stations);
  const { length } = stations;
  return (
    <Stack gap="xs">
      <Heading level={1}>{roundName(useRecords(), round.unit, stations)}</Heading>
      <Text variant="small" tone="secondary">
        {round.work}
      </Text>
      <Row gap="sm">
        <Stack grow>
          <ProgressBar
            label={t('Machines visited')}
            fraction={1 - waiting / length}
            tone={failed ? 'amber' : 'green'}
          />
        </Stack>
        <Text variant="caption" style={{ flexShrink: 1 }}>
          {checkedText(checked, length)}
        </Text>
      </Row>
    </Stack>
  );
}
