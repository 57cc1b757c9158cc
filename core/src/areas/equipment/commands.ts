import { reaction, type Reaction } from '../../commands/command';
import { reject } from '../../commands/refusal';
import { equipmentOfAsset } from './lookups';
import { createEquipment, deleteEquipment, tagEquipment, updateEquipment } from './register-equipment';

export const equipmentCommands = {
  'equipment create': createEquipment,
  'equipment update': updateEquipment,
  'equipment tag': tagEquipment,
  'equipment delete': deleteEquipment,
};

const followAsset = reaction('asset', (ctx, asset, before) => {
  if (!before || (asset.unitId === before.unitId && !asset.deletedAt)) return;
  const equipment = equipmentOfAsset(ctx, asset.id);
  if (!equipment) return;
  if (asset.deletedAt)
    reject('equipment.holdsAsset', 'This asset is linked to the equipment {name}. Unlink or delete that first.', {
      name: equipment.name,
    });
  ctx.update('equipment', equipment.id, { unitId: asset.unitId }, { action: 'move' });
});

export const equipmentReactions: Reaction[] = [followAsset];
