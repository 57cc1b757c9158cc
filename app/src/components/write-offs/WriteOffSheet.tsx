import { assetCount, assetsWithIds, commands, dateIfPast, disposalObstacle, screenAssets, sumOf, t } from '@fmm/core';
import type { Saved, Screened } from '@fmm/core';
import { useMemo, useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { dotted } from '../../utils/lists';
import { newId } from '../../utils/new-id';
import { DisposalFields, DisposalWarning } from '../assets/DisposalFields';
import { HeldBack } from '../assets/HeldBack';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';

type Screening = (date: string | null) => Screened;

function Fields({ screen, date }: { screen: Screening; date: string | null }) {
  const format = useFormat();
  const { able, heldBack } = useMemo(() => screen(date), [screen, date]);
  const cents = sumOf(able, ({ valueCents }) => valueCents);
  return (
    <>
      <Text variant="strong">{dotted(assetCount(able.length), format.money(cents || null))}</Text>
      <DisposalFields />
      <TextField name="reference" label={t('Reference (optional)')} hint={t('The process, minute or decree.')} />
      <HeldBack assets={heldBack} />
      <DisposalWarning assets={able} />
    </>
  );
}

interface WriteOffSheetProps {
  assetIds: string[];
  onSaved: (writeOffId: string) => void;
  onClose: () => void;
}

export function WriteOffSheet({ assetIds, onSaved, onClose }: WriteOffSheetProps) {
  const db = useRecords();
  const today = useToday();
  const { timeZone } = useOrganisation();
  const { save } = useChanges();
  const [id] = useState(newId);
  const screen: Screening = useMemo(() => {
    const assets = assetsWithIds(db, assetIds);
    return (date) => screenAssets(assets, (asset) => disposalObstacle(db, asset, timeZone, dateIfPast(date, today)));
  }, [db, assetIds, timeZone, today]);
  const initial = { reason: '', date: today as string | null, reference: null };

  const onSave = async (values: typeof initial): Promise<Saved> => {
    const { able } = screen(values.date);
    if (able.length === 0) return { saved: false, reason: t('None of these assets can be written off.') };
    const result = await save(['writeOff create', id, { ...values, assetIds: able.map((asset) => asset.id) }]);
    if (result.saved) onSaved(id);
    return result;
  };

  return (
    <FormSheet
      title={t('New write-off')}
      saveLabel={t('Write off')}
      initial={initial}
      schema={commands['writeOff create'].payload.omit(['assetIds'])}
      onSave={onSave}
      onClose={onClose}
    >
      {({ date }) => <Fields screen={screen} date={date} />}
    </FormSheet>
  );
}
