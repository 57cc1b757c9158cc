import { assetCount, loadReturn, permittedMove, stillLentOn, t, unitName, type Transfer } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import type { Action } from '../../types/look';
import { newId } from '../../utils/new-id';
import { useChanges } from '../useChanges';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

/** The button that sends back what is still on loan from this transfer, for whoever holds it. */
export function useLoadReturn(transfer: Transfer): Action | false {
  const db = useRecords();
  const nav = useNav();
  const { allows, perform } = useChanges();
  const { confirm } = useFeedback();
  const assetIds = transfer.returnBy ? stillLentOn(db, transfer) : [];
  const sendBack = (ids: string[]) => permittedMove(db, loadReturn(newId(), transfer, ids), newId());
  if (assetIds.length === 0 || !allows(sendBack(assetIds.slice(0, 1)))) return false;

  const assets = assetCount(assetIds.length);
  const onPress = async () => {
    const intent = sendBack(assetIds);
    const [name, id] = intent;
    const title = t('Return {assets} to {unit}?', { assets, unit: unitName(db, transfer.fromUnitId) });
    const message = t('They go back in one transfer, each to the room that it came from.');
    if (!(await confirm({ title, message, confirm: t('Return') }))) return;
    if (name === 'moveRequest create') return void (await perform(t('Request sent'), intent));
    const sentBack = t('{count, plural, one {# asset} other {# assets}} sent back', { count: assetIds.length });
    if (await perform(sentBack, intent)) nav.push('Transfer', { id });
  };
  return { label: t('Return {assets}', { assets }), icon: 'return-down-back', kind: 'primary', onPress };
}
