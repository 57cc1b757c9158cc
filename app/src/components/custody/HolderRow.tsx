import { custodianName, holderOf, t, type Asset } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { InfoRow } from '../ui/InfoRow';

/** Who answers for an asset, if anyone does. */
export function HolderRow({ asset }: { asset: Asset }) {
  const nav = useNav();
  const db = useRecords();
  const id = holderOf(db, asset);
  if (!id) return null;
  return (
    <InfoRow
      icon="id-card-outline"
      label={asset.custodianId ? t('Custodian') : t('Custodian, as head of the unit')}
      value={custodianName(db, id)}
      onPress={() => nav.push('Custodian', { id })}
    />
  );
}
