import { query } from '../../records/query';
import type { CalendarDate } from '../../values/dates';
import { sumOf } from '../../values/money';
import { listEquipment } from '../equipment/equipment-list';
import { isMissing } from '../stocktakes/missing';
import { isUnfinished } from '../work-orders/order-writes';

/** The figures of a unit's page. */
export const unitSummary = query((db, unitId: string, today: CalendarDate) => {
  const assets = db.find('asset', 'unitId', unitId).filter(({ status }) => status !== 'disposed');
  const machines = listEquipment(db, today).filter(({ equipment }) => equipment.unitId === unitId);
  return {
    assets: assets.length,
    cents: sumOf(assets, ({ valueCents }) => valueCents),
    coming: db.find('asset', 'transitToUnitId', unitId).length,
    going: assets.filter(({ transferId }) => transferId).length,
    borrowed: assets.filter(({ loan }) => loan).length,
    lent: db.all('asset').filter(({ loan }) => loan?.lenderUnitId === unitId).length,
    missing: assets.filter(isMissing).length,
    machines: machines.filter(({ groups }) => groups.includes('inService')).length,
    ordersToDo: db.find('workOrder', 'unitId', unitId).filter(isUnfinished).length,
  };
});

export type UnitSummary = ReturnType<typeof unitSummary>;
