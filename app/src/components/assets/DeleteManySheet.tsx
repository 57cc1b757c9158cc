import { assetsWithIds, deletionObstacles, deletionsOfMany, screenAssets, t } from '@fmm/core';
import { useMemo } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useRecords } from '../../hooks/useRecords';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Sheet } from '../ui/Sheet';
import { HeldBack } from './HeldBack';

interface DeleteManySheetProps {
  assetIds: string[];
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteManySheet({ assetIds, onDeleted, onClose }: DeleteManySheetProps) {
  const db = useRecords();
  const { perform } = useChanges();
  const { able, heldBack } = useMemo(
    () => screenAssets(assetsWithIds(db, assetIds), deletionObstacles(db)),
    [db, assetIds],
  );
  const count = able.length;
  const remove = async () => {
    const done = t('{count, plural, one {# asset} other {# assets}} deleted', { count });
    if (!(await perform(done, ...deletionsOfMany(able)))) return;
    onClose();
    onDeleted();
  };
  const label = t('Delete {count, plural, one {# asset} other {# assets}}', { count });
  return (
    <Sheet
      title={t('Delete assets')}
      onClose={onClose}
      footer={count > 0 && <Button kind="danger" icon="trash-outline" label={label} onPress={remove} />}
    >
      <Callout tone="amber">
        {count > 0
          ? t("This is for entries made by mistake. It can't be undone, and their tags can't be used again.")
          : t('None of these assets can be deleted.')}
      </Callout>
      <HeldBack assets={heldBack} />
    </Sheet>
  );
}
