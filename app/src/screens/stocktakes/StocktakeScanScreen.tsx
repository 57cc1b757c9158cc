import { coded, t, unitName, type Stocktake } from '@fmm/core';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { NotFound } from '../../components/frames/NotFound';
import { PageFrame } from '../../components/frames/PageFrame';
import { CodeScanner } from '../../components/scan/CodeScanner';
import { CountProgress } from '../../components/stocktakes/CountProgress';
import { findingRow } from '../../components/stocktakes/finding-row';
import { FindingSheet } from '../../components/stocktakes/FindingSheet';
import { RoomInput } from '../../components/stocktakes/RoomInput';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { RecordRow } from '../../components/ui/RecordRow';
import { Row, Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useCount } from '../../hooks/stocktakes/useCount';
import { useCountScanner } from '../../hooks/stocktakes/useCountScanner';
import { useNav } from '../../hooks/useNav';
import type { ScreenProps } from '../../navigation/routes';

export function StocktakeScanScreen({ route }: ScreenProps<'StocktakeScan'>) {
  const { count, ...result } = useCount(route.params.id);
  return count ? <Counting count={count} {...result} /> : <NotFound entity="stocktake" />;
}

function Counting({ db, count, findings, totals }: ReturnType<typeof useCount> & { count: Stocktake }) {
  const { id } = count;
  const nav = useNav();
  const { scan, problem, recent, room, setRoom } = useCountScanner(count, findings);
  const [openId, setOpenId] = useState<string>();
  const codeField = useRef<TextInput>(null);

  const roomNamed = (named: string, code?: string) => {
    if (code) void scan([code], named);
    codeField.current?.focus();
  };
  const opened = recent.find(({ finding }) => finding.id === openId)?.finding;
  const rows = recent.map(({ finding, repeat }) => {
    const row = findingRow(db, count, finding);
    const badges = [...(row.badges ?? []), repeat && ({ label: t('Scanned before'), tone: 'grey' } as const)];
    return <RecordRow key={finding.id} {...row} badges={badges} onPress={() => setOpenId(finding.id)} />;
  });
  const footer = (
    <Row wrap gap="lg">
      <Stack grow style={{ minWidth: 140 }}>
        <CountProgress totals={totals} />
      </Stack>
      <Button kind="primary" label={t('See result')} onPress={() => nav.popTo('Stocktake', { id })} />
    </Row>
  );
  return (
    <PageFrame title={t('Counting')} subtitle={unitName(db, count.unitId)} footer={footer}>
      {count.status === 'closed' ? (
        <Callout tone="amber">{t('A manager has closed this count.')}</Callout>
      ) : (
        <>
          <RoomInput unitId={count.unitId} room={room} onChange={setRoom} onDone={roomNamed} />
          <CodeScanner
            mainJob
            fieldRef={codeField}
            button={t(coded('scan.count', 'Count'))}
            onCodes={(codes) => void scan(codes)}
          />
        </>
      )}
      {!!problem && <Callout tone="red">{problem}</Callout>}
      <Stack gap="sm" aria-live="polite">
        {rows.length > 0 && <Text variant="label">{t('Your latest scans')}</Text>}
        {rows}
      </Stack>
      {opened && <FindingSheet count={count} finding={opened} onClose={() => setOpenId(undefined)} />}
    </PageFrame>
  );
}
