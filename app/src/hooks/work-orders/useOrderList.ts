import {
  everyItem,
  gapText,
  leftOutText,
  missingFrom,
  orderList,
  t,
  type Instant,
  type OrderSearch,
  type WorkOrder,
} from '@fmm/core';
import { askHistory } from '../../services/history';
import { useEarlierOrders } from '../history/usePast';
import type { ExportTerms } from '../lists/useListExport';
import { useRecords } from '../useRecords';

/** The orders that match, with the older ones that have been fetched. An export asks for those by itself. */
export function useOrderList(search: string, filters: Omit<OrderSearch, 'search'>, now: Instant) {
  const own = useRecords();
  const past = useEarlierOrders({ search, ...filters });
  const db = past.view ?? own;
  const gap = past.state !== 'whole' && gapText(own, 'orders');
  const fetchAll = async () => {
    const older = await askHistory('orders', { ...filters, search: search.trim(), before: own.wholeSince as string });
    const { shown } = orderList(own.over(missingFrom(own.source, [older])), search, filters, now);
    return { items: everyItem(shown), lacks: leftOutText(older.leftOut) };
  };
  const exports: ExportTerms<WorkOrder> = gap ? { lacks: t(gap), fetchAll } : { lacks: leftOutText(past.leftOut) };
  return { ...orderList(db, search, filters, now), db, past, exports };
}
