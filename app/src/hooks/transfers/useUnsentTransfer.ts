import { assetCount, t, unitName } from '@fmm/core';
import type { HomeRow } from '../../types/home';
import { dotted } from '../../utils/lists';
import { useNav } from '../useNav';
import { useRecords, useRoleMay } from '../useRecords';
import { useTransferDrafts } from './useTransferDrafts';

/** The way back to a transfer that a reload or a restart cut short. */
export function useUnsentTransfer(): HomeRow | undefined {
  const nav = useNav();
  const db = useRecords();
  const sends = useRoleMay()('transfer create');
  const draft = useTransferDrafts()?.[0];
  if (!draft || !sends) return undefined;
  const { fromUnitId } = draft.values;
  return {
    label: t('A transfer that you have not sent'),
    detail: dotted(
      assetCount(draft.assetIds.length),
      fromUnitId && t('From {unit}', { unit: unitName(db, fromUnitId) }),
    ),
    icon: 'create-outline',
    tone: 'amber',
    onPress: () => nav.navigate('TransferForm'),
  };
}
