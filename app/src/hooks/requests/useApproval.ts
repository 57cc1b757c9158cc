import { isReadyToApprove, t, type MoveRequest } from '@fmm/core';
import type { Action } from '../../types/look';
import { useChanges } from '../useChanges';
import { useNav } from '../useNav';

/** A manager's yes: one tap where the request says it all, and otherwise the transfer's form, filled in from it. */
export function useApproval(): (request: MoveRequest) => Action {
  const nav = useNav();
  const { perform } = useChanges();
  return (request) =>
    isReadyToApprove(request)
      ? { label: t('Approve'), onPress: () => perform(t('Transfer sent'), ['moveRequest approve', request.id, {}]) }
      : {
          label: request.lines.length > 0 ? t('Choose where') : t('Choose assets'),
          onPress: () => nav.navigate('TransferForm', { request: request.id }),
        };
}
