import { permittedMove, requestToMove, loanReturn, t, unitName, type Intent, type LentAsset } from '@fmm/core';
import type { Action } from '../../types/look';
import { newId } from '../../utils/new-id';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

/** What to tell someone whose move has been saved, given what to say if it took effect as it was. */
export function moveOutcome([name, , payload]: Intent, moved: string): string {
  if (name === 'moveRequest create') return t('Request sent');
  return name === 'transfer create' && payload.withReceipt ? t('Sent. The destination has to confirm it.') : moved;
}

/** Gives the button that sends a borrowed asset home, for whoever holds it. */
export function useLoanReturn(): (asset: LentAsset) => Action | false {
  const db = useRecords();
  const { allows, perform } = useChanges();
  return (asset) => {
    const intent = permittedMove(db, loanReturn(asset), newId());
    const returned = t('Returned to {lender}', { lender: unitName(db, asset.loan.lenderUnitId) });
    return (
      !requestToMove(db, asset.id) &&
      allows(intent) && { label: t('Return'), onPress: () => perform(moveOutcome(intent, returned), intent) }
    );
  };
}
