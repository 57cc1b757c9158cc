import {
  assetCount,
  correctionsOf,
  countTitle,
  roomCorrectionsOf,
  t,
  unitName,
  type CountTotals,
  type Finding,
  type Stocktake,
} from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { usePaper } from '../../hooks/papers/usePaper';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useOrganisation, useRecords, useRoleMay } from '../../hooks/useRecords';
import { ExportButtons } from '../documents/ExportButtons';
import { PaperSection } from '../papers/PaperSection';
import { ButtonRow } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface CountActionsProps {
  count: Stocktake;
  findings: readonly Finding[];
  totals: CountTotals;
}

export function CountExport({ count }: { count: Stocktake }) {
  const db = useRecords();
  const { printable } = usePaper('stocktake', count);
  const name = `${countTitle(count).replace('#', '')} ${unitName(db, count.unitId)}`;
  return <ExportButtons name={name} document={printable} />;
}

/** The next step of a count: scan and close while it is open, and then accept its corrections. */
export function CountActions({ count, findings, totals }: CountActionsProps) {
  const db = useRecords();
  const nav = useNav();
  const may = useRoleMay();
  const { confirm } = useFeedback();
  const { perform } = useChanges();
  const { signed, maySign } = usePaper('stocktake', count);
  const { movesNeedReceipt } = useOrganisation();
  const [showsPaper, setShowsPaper] = useState(false);
  const { id } = count;
  const open = count.status === 'open';
  const assetIds = !open && may('stocktake accept') ? correctionsOf(db, count, findings) : [];
  const inOtherRooms = may('stocktake correctRooms') ? roomCorrectionsOf(db, count, findings) : [];

  const close = async () => {
    const message = t(
      '{missing, plural, =0 {} one {# asset will be listed as missing. } other {# assets will be listed as missing. }}Nobody can scan any more. Scans that were made offline before now are still added.',
      { missing: totals.missing },
    );
    if (await confirm({ title: t('Close this count?'), message, confirm: t('Close count') })) {
      await perform(t('Count closed'), ['stocktake close', id, {}]);
    }
  };
  const accept = async () => {
    const message = t('Each move cites this count. To accept only some, open them one by one under Misplaced.');
    if (
      await confirm({
        title: t('Move {assets} to {unit}?', { assets: assetCount(assetIds.length), unit: unitName(db, count.unitId) }),
        message,
        confirm: t('Accept'),
      })
    ) {
      const moved = t('{count, plural, one {# asset} other {# assets}} moved', { count: assetIds.length });
      await perform(movesNeedReceipt ? t('Sent. The destination has to confirm it.') : moved, [
        'stocktake accept',
        id,
        { assetIds },
      ]);
    }
  };
  const roomsLabel = t('Correct {count, plural, one {# room} other {# rooms}}', { count: inOtherRooms.length });
  const correctRooms = async () => {
    const title = t(
      'Put {count, plural, one {# asset in the room where it was} other {# assets in the rooms where they were}} scanned?',
      { count: inOtherRooms.length },
    );
    const message = t('To correct only some, open them one by one under Found.');
    if (await confirm({ title, message, confirm: roomsLabel }))
      await perform(t('Rooms corrected'), ['stocktake correctRooms', id, { assetIds: inOtherRooms }]);
  };
  return (
    <>
      <ButtonRow
        actions={[
          open &&
            may('stocktake scan') && {
              label: t('Scan'),
              icon: 'scan',
              kind: 'primary',
              onPress: () => nav.navigate('StocktakeScan', { id }),
            },
          open && may('stocktake close') && { label: t('Close count'), icon: 'lock-closed-outline', onPress: close },
          assetIds.length > 0 && {
            label: t('Accept {count, plural, one {# correction} other {# corrections}}', { count: assetIds.length }),
            icon: 'swap-horizontal',
            kind: 'primary',
            onPress: accept,
          },
          inOtherRooms.length > 0 && { label: roomsLabel, icon: 'location-outline', onPress: correctRooms },
          (!!signed || maySign) && {
            label: signed ? t('Signed paper') : t('Sign'),
            icon: 'create-outline',
            onPress: () => setShowsPaper(true),
          },
        ]}
      />
      {showsPaper && (
        <Sheet title={countTitle(count)} onClose={() => setShowsPaper(false)} footer={<CountExport count={count} />}>
          <PaperSection kind="stocktake" source={count} />
        </Sheet>
      )}
    </>
  );
}
