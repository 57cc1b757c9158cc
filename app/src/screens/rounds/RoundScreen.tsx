import { coded, isSameRoom, isWaiting, t, type RoundKey, type Station } from '@fmm/core';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { PageFrame } from '../../components/frames/PageFrame';
import { Screen } from '../../components/frames/Screen';
import { TopBar } from '../../components/frames/TopBar';
import { FinishRoundSheet } from '../../components/rounds/FinishRoundSheet';
import { STOP_LOOKS, tallyOf, tallyText } from '../../components/rounds/round-look';
import { LastCheck, RoundFooter } from '../../components/rounds/RoundFooter';
import { RoundHeading } from '../../components/rounds/RoundHeading';
import { RoomList, StationList } from '../../components/rounds/RoundRooms';
import { StationCard } from '../../components/rounds/StationCard';
import { CodeScanner } from '../../components/scan/CodeScanner';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { FieldScroll } from '../../components/ui/FieldScroll';
import { Sheet } from '../../components/ui/Sheet';
import { Row, Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { useRound } from '../../hooks/rounds/useRound';
import { useRoundSave, useStation } from '../../hooks/rounds/useStation';
import { useCatchTyping } from '../../hooks/scan/useCatchTyping';
import { useNav } from '../../hooks/useNav';
import { usePreference } from '../../hooks/usePreference';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { centred, space, useWidthClass, widths } from '../../theme';
import type { Action } from '../../types/look';

export function RoundScreen({ route }: ScreenProps<'Round'>) {
  const nav = useNav();
  const { unit = '', work = '' } = route.params ?? {};
  const round = useRound({ unit, work });
  const [finishing, setFinishing] = useState(false);
  const [first] = round.stations;
  return (
    <>
      {first ? (
        <Walk key={unit + work} {...round} first={first} unit={unit} work={work} onFinish={() => setFinishing(true)} />
      ) : (
        <PageFrame title={t(coded('entity.round', 'Round'))} subtitle={work}>
          <EmptyState
            icon="checkmark-done"
            title={t('Nothing due')}
            message={t('No machine is waiting in this round. The agenda has the others.')}
            action={{ label: t('Agenda'), onPress: () => nav.popTo('Agenda', { view: 'buildings' }) }}
          />
        </PageFrame>
      )}
      {finishing && (
        <FinishRoundSheet
          round={{ unit, work }}
          stations={round.stations}
          onFinished={(id) => nav.replace('FinishedRound', { id })}
          onClose={() => setFinishing(false)}
        />
      )}
    </>
  );
}

type WalkProps = ReturnType<typeof useRound> & RoundKey & { first: Station; onFinish: () => void };

function Walk({
  stations,
  current,
  last,
  problem,
  show,
  find,
  showNext,
  first,
  unit,
  work: title,
  onFinish,
}: WalkProps) {
  const db = useRecords();
  const { tablet } = useWidthClass();
  const work = useStation(current ?? first);
  const { notFound, takeBack } = useRoundSave();
  const [cameraOn, setCameraOn] = usePreference('round camera', false);
  const [choosingRoom, setChoosingRoom] = useState(false);
  const codeField = useRef<TextInput>(null);
  const usesHandScanner = useRef(false);

  useCatchTyping(codeField);
  // On a phone, a hand scanner types only into a field that has the cursor.
  const readyToScan = () => usesHandScanner.current && codeField.current?.focus();
  const thenScan = (act: () => Promise<boolean>) => async () => (await act()) && readyToScan();
  const choose = (station: Station) => {
    setChoosingRoom(false);
    show(station);
    readyToScan();
  };
  const scanned = (codes: string[]) => {
    usesHandScanner.current = !!codeField.current?.isFocused();
    const station = find(codes.at(-1) ?? '');
    if (station?.state === 'notFound') void takeBack(station);
  };
  const undo = (station: Station) =>
    thenScan(() => {
      show(station);
      return takeBack(station);
    });

  const { waiting } = tallyOf(stations);
  const finish: Action = { label: t('Finish the round'), icon: 'flag', onPress: onFinish };
  const buttons = (): { main: Action; other?: Action | false } => {
    if (!current) return { main: finish };
    if (isWaiting(current)) {
      return {
        main: { label: work.label, icon: 'checkmark-done', onPress: thenScan(work.complete) },
        other: { label: t(STOP_LOOKS.notFound.name), onPress: thenScan(() => notFound(current)) },
      };
    }
    const mayUndo = current.state === 'notFound' || current.stop?.userId === db.actor.id;
    return {
      main: waiting > 0 ? { label: t('Next machine'), icon: 'arrow-forward', onPress: showNext } : finish,
      other: mayUndo && { label: t('Undo'), icon: 'arrow-undo', onPress: undo(current) },
    };
  };

  const lists = { current, onChoose: choose };
  const inRoom = current ? stations.filter(({ machine }) => isSameRoom(machine, current.machine)) : [];
  const toMind = stations.filter(({ state }) => state === 'failed' || state === 'notFound');
  return (
    <Screen>
      <View style={styles.column}>
        <TopBar
          tools={[
            !tablet && { label: t('Rooms'), icon: 'list', onPress: () => setChoosingRoom(true) },
            !!current && waiting < stations.length && { ...finish, icon: 'flag-outline' },
          ]}
        />
      </View>
      <FieldScroll subject={current?.id} contentContainerStyle={[styles.column, styles.content]}>
        <RoundHeading round={{ unit, work: title }} stations={stations} />
        <CodeScanner
          mainJob
          fieldRef={codeField}
          button={t('Find')}
          camera={{ on: cameraOn, onChange: setCameraOn }}
          onCodes={scanned}
        />
        {!!problem && <Callout tone="red">{problem}</Callout>}
        <Row gap="lg" style={styles.split}>
          <Stack grow gap="lg">
            {current ? (
              <StationCard station={current} work={work} />
            ) : (
              <Section title={t('Every machine has been visited')} icon="checkmark-done" tone="green">
                <Text variant="strong">{tallyText(stations)}</Text>
                <Text tone="secondary">{t('Finish the round with one note, and the orders are closed.')}</Text>
                <StationList stations={toMind} {...lists} />
              </Section>
            )}
            {inRoom.length > 1 && (
              <Stack gap="xs">
                <Heading variant="label" tone="secondary">
                  {t('In this room')}
                </Heading>
                <StationList stations={inRoom} {...lists} />
              </Stack>
            )}
          </Stack>
          {tablet && (
            <View style={styles.side}>
              <Section title={t('Rooms')} icon="location">
                <RoomList stations={stations} {...lists} />
              </Section>
            </View>
          )}
        </Row>
      </FieldScroll>
      <RoundFooter {...buttons()}>
        {last && last !== current && <LastCheck station={last} onTakeBack={undo(last)} />}
      </RoundFooter>
      {choosingRoom && (
        <Sheet title={t('Rooms')} onClose={() => setChoosingRoom(false)}>
          <RoomList stations={stations} {...lists} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...centred(widths.detail), paddingHorizontal: space.gutter },
  content: { gap: space.md, paddingBottom: space.lg },
  split: { alignItems: 'flex-start' },
  side: { width: 280 },
});
