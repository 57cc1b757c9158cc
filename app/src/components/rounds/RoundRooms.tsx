import { formatNumber, isSameRoom, isWaiting, roomsOfRound, roomText, t, type Station } from '@fmm/core';
import { radius, space, TARGET, themedStyles, useWidthClass, type Tone } from '../../theme';
import type { IconName } from '../../types/look';
import { Icon } from '../ui/Icon';
import { ShortList } from '../ui/ShortList';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { STOP_LOOKS, tallyOf } from './round-look';

interface LineProps {
  icon: IconName;
  tone: Tone;
  text: string;
  aside: string;
  current: boolean;
  onPress: () => void;
}

function Line({ icon, tone, text, aside, current, onPress }: LineProps) {
  const styles = useStyles();
  const { cramped } = useWidthClass();
  return (
    <Tap onPress={onPress} style={[styles.line, !cramped && styles.inRow, current && styles.current]}>
      {!cramped && <Icon name={icon} size={22} tone={tone} />}
      <Text variant={current ? 'strong' : 'body'} style={!cramped && styles.text}>
        {text}
      </Text>
      <Text variant="small" tone={tone}>
        {aside}
      </Text>
    </Tap>
  );
}

interface RoundListProps {
  stations: readonly Station[];
  current: Station | undefined;
  onChoose: (station: Station) => void;
}

export function StationList({ stations, current, onChoose }: RoundListProps) {
  return (
    <Stack gap="xs">
      <ShortList items={stations} first={12}>
        {(station) => {
          const { name, ...look } = STOP_LOOKS[station.state];
          const line = { text: station.machine.label, aside: t(name), current: station === current };
          return <Line key={station.id} {...look} {...line} onPress={() => onChoose(station)} />;
        }}
      </ShortList>
    </Stack>
  );
}

/** Each room with how far it has come. A tap goes to its first machine that waits. */
export function RoomList({ stations, current, onChoose }: RoundListProps) {
  return (
    <Stack gap="xs">
      <ShortList items={roomsOfRound(stations)} first={40}>
        {(inRoom) => {
          const first = inRoom.find(isWaiting) ?? (inRoom[0] as Station);
          const { checked, failed, notFound, waiting } = tallyOf(inRoom);
          const { icon, tone } = STOP_LOOKS[waiting ? 'waiting' : failed ? 'failed' : notFound ? 'notFound' : 'passed'];
          return (
            <Line
              key={inRoom[0]?.id}
              icon={icon}
              tone={tone}
              text={roomText(first.machine)}
              aside={`${formatNumber(checked)}/${formatNumber(inRoom.length)}`}
              current={!!current && isSameRoom(current.machine, first.machine)}
              onPress={() => onChoose(first)}
            />
          );
        }}
      </ShortList>
    </Stack>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  line: {
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  inRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  current: { backgroundColor: tones.blue.tint },
  text: { flex: 1, minWidth: 0 },
}));
