import { equipmentOfAsset, t, type Intent } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import type { Action } from '../../types/look';
import { newId } from '../../utils/new-id';
import { useChanges } from '../useChanges';
import { useRecords, useRoleMay } from '../useRecords';

/** The action that gives assets an equipment record each, so that they can have plans. */
export function useMakeEquipment(): (assetIds: readonly string[], done?: () => void) => Action | false {
  const db = useRecords();
  const may = useRoleMay();
  const { perform } = useChanges();
  const { toast } = useFeedback();

  const make = async (assetIds: readonly string[], done?: () => void) => {
    const intents = assetIds.flatMap((assetId): Intent[] => {
      const asset = db.get('asset', assetId);
      if (!asset || asset.status === 'disposed' || equipmentOfAsset(db, assetId)) return [];
      const { name, unitId, serial } = asset;
      return [['equipment create', newId(), { name, unitId, serial, assetId }]];
    });
    if (intents.length === 0) return toast(t('These assets are equipment already, or disposed'), { failure: true });
    const left = assetIds.length - intents.length;
    const count = intents.length;
    const made =
      left === 0
        ? t('{count, plural, one {# asset is} other {# assets are}} now equipment', { count })
        : t(
            '{count, plural, one {# asset is} other {# assets are}} now equipment. Left out: {left, number} that already had a record or had been disposed of.',
            { count, left },
          );
    if (await perform(made, ...intents)) done?.();
  };

  return (assetIds, done) =>
    may('equipment create') && {
      label: t('Make equipment'),
      icon: 'hardware-chip-outline',
      onPress: () => make(assetIds, done),
    };
}
