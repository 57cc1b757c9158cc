import {
  assetCount,
  assetLabel,
  likelySource,
  scanToSend,
  t,
  totalValueCents,
  transferObstacle,
  type Load,
  type TransferEnds,
} from '@fmm/core';
import { useFormikContext } from 'formik';
import { useEffect, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { ButtonRow, IconButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import { AssetPicker, type PickingWay } from './AssetPicker';
import { LineRow, LINES_AT_FIRST } from './LineRow';
import { LoadScanner } from './LoadScanner';

interface LoadEditorProps {
  load: Load;
  setLoad: Dispatch<SetStateAction<Load>>;
  start: PickingWay | null;
}

/** The assets of a transfer that is being filled. Those that can't go come first, and then the latest added. */
export function LoadEditor({ load, setLoad, start }: LoadEditorProps) {
  const db = useRecords();
  const format = useFormat();
  const { values, setFieldValue, validateForm } = useFormikContext<TransferEnds>();
  const { fromUnitId, toUnitId } = values;
  const { assetIds } = load;
  const [way, setWay] = useState(start);
  const [scanning, setScanning] = useState(assetIds.length === 0 && !start);

  const source = fromUnitId ?? likelySource(db, assetIds);
  useEffect(() => {
    // The load is not one of the form's values, so the form must be told that it has changed.
    void (source === fromUnitId ? validateForm() : setFieldValue('fromUnitId', source));
  }, [assetIds, source, fromUnitId, setFieldValue, validateForm]);

  const { going, staying } = useMemo(() => {
    const lines = assetIds
      .flatMap((id) => db.get('asset', id) ?? [])
      .map((asset) => ({ asset, problem: transferObstacle(db, asset, { fromUnitId, toUnitId }) }))
      .reverse();
    return { going: lines.filter(({ problem }) => !problem), staying: lines.filter(({ problem }) => problem) };
  }, [db, assetIds, fromUnitId, toUnitId]);
  const choose = (chosen: readonly string[]) => setLoad((now) => ({ ...now, assetIds: chosen }));

  return (
    <Section title={t('What goes')} icon="cube" tone="violet">
      {scanning && (
        <LoadScanner
          load={load}
          button={t('Add')}
          onCodes={(codes) => setLoad((now) => scanToSend(db, now, codes, { fromUnitId, toUnitId }))}
        />
      )}
      <ButtonRow
        actions={[
          !scanning && { label: t('Scan or paste'), icon: 'scan', onPress: () => setScanning(true) },
          { label: t('Pick from list'), onPress: () => setWay('list') },
          { label: t('Move everything'), onPress: () => setWay('everything') },
        ]}
      />
      {assetIds.length === 0 ? (
        <Text tone="secondary">{t('Nothing is on this transfer yet.')}</Text>
      ) : (
        <Text variant="strong">
          {dotted(assetCount(going.length), format.money(totalValueCents(going.map(({ asset }) => asset)) || null))}
        </Text>
      )}
      {staying.length > 0 && (
        <Callout tone="amber">
          {t('{count, plural, one {# asset} other {# assets}} can’t go and will be listed as not sent.', {
            count: staying.length,
          })}
        </Callout>
      )}
      {assetIds.length > 0 && (
        <View>
          <ShortList items={[...staying, ...going]} first={LINES_AT_FIRST}>
            {({ asset, problem }) => (
              <LineRow
                key={asset.id}
                label={assetLabel(asset)}
                detail={asset.location}
                problem={problem && t(problem)}
                trailing={
                  <IconButton
                    label={t('Take {tag} off', { tag: asset.tag })}
                    icon="close"
                    onPress={() => choose(assetIds.filter((id) => id !== asset.id))}
                  />
                }
              />
            )}
          </ShortList>
        </View>
      )}
      {way && <AssetPicker way={way} chosen={assetIds} onChange={choose} onWay={setWay} />}
    </Section>
  );
}
