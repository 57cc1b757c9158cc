import { assetCount, loadReturn, stillLentOn, t, unitName, type Transfer } from '@fmm/core';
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
  if (assetIds.length === 0 || !allows(loadReturn(newId(), transfer, assetIds.slice(0, 1)))) return false;

  const assets = assetCount(assetIds.length);
  const onPress = async () => {
    const id = newId();
    const title = t('Return {assets} to {unit}?', { assets, unit: unitName(db, transfer.fromUnitId) });
    const message = t('They go back in one transfer, each to the room that it came from.');
    if (!(await confirm({ title, message, confirm: t('Return') }))) return;
    if (
      await perform(
        t('{count, plural, one {# asset} other {# assets}} sent back', { count: assetIds.length }),
        loadReturn(id, transfer, assetIds),
      )
    )
      nav.push('Transfer', { id });
  };
  return { label: t('Return {assets}', { assets }), icon: 'return-down-back', kind: 'primary', onPress };
}
