import {
  countOrders,
  isUnfinished,
  MAINTAINERS,
  matchesOrderFilter,
  ORDER_STATUS_NAMES,
  ordersAsListed,
  PRIORITY_NAMES,
  searchOrders,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { FilterPill } from '../../components/ui/OptionSheet';
import { Pill, PillBar, Pills } from '../../components/ui/Pills';
import { orderRow } from '../../components/work-orders/order-row';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { useNow } from '../../hooks/work-orders/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { optionsFrom } from '../../utils/lists';
import { WorkOrderDetail } from './WorkOrderScreen';

const { open: OPEN, waiting: WAITING, ...OTHER_STATUSES } = ORDER_STATUS_NAMES;
// Home's three counts come first, so that the chosen one is in view on a phone.
const FILTERS = optionsFrom({ open: OPEN, overdue: 'Overdue', waiting: WAITING, ...OTHER_STATUSES });

export function WorkOrderListScreen({ route }: ScreenProps<'WorkOrders'>) {
  const { status, unit, priority, mine } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const now = useNow();
  const units = useUnitOptions('own');
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('WorkOrder', { id }));

  const orders = ordersAsListed(db.all('workOrder'));
  const assigneeId = mine && db.actor.id;
  const found = useMemo(
    () =>
      searchOrders(db, orders, query).filter(
        (order) =>
          (!unit || order.unitId === unit) &&
          (!priority || order.priority === priority) &&
          (!assigneeId || order.assigneeId === assigneeId),
      ),
    [db, orders, query, unit, priority, assigneeId],
  );
  const counts = useMemo(() => countOrders(found, now), [found, now]);
  const shown = useMemo(
    () => (status ? found.filter((order) => matchesOrderFilter(order, status, now)) : found),
    [found, status, now],
  );
  const create = may('workOrder create') && { label: 'Create', onPress: () => nav.navigate('WorkOrderForm') };
  const invitation =
    db.actor.role === 'driver' ? 'Open one when a vehicle has a defect.' : 'Open one when something needs repair.';
  const clear = () => {
    setQuery('');
    nav.setParams({ status: undefined, unit: undefined, priority: undefined, mine: undefined });
  };

  return (
    <ListFrame
      title="Work orders"
      subtitle="Most pressing first"
      count={{ count: shown.length, label: 'Shown', icon: 'construct' }}
      search={{ placeholder: 'Search number, title, tag or place', value: query, onChange: setQuery }}
      filters={
        orders.length > 0 && (
          <>
            <PillBar>
              <Pills
                options={[
                  { value: '', label: 'All', count: found.length },
                  ...FILTERS.map((filter) => ({ ...filter, count: counts[filter.value] })),
                ]}
                value={status ?? ''}
                onChange={(next) => nav.setParams({ status: next || undefined })}
              />
            </PillBar>
            <PillBar>
              {MAINTAINERS.includes(db.actor.role) && (
                <Pill
                  label="Mine"
                  selected={!!mine}
                  onPress={() => nav.setParams({ mine: mine ? undefined : 'yes' })}
                />
              )}
              {(units.length > 1 || !!unit) && (
                <UnitFilter value={unit} onChange={(next) => nav.setParams({ unit: next })} />
              )}
              <FilterPill<string>
                label="Priority"
                all="Any priority"
                options={optionsFrom(PRIORITY_NAMES)}
                value={priority}
                onChange={(next) => nav.setParams({ priority: next })}
              />
            </PillBar>
          </>
        )
      }
      onClearFilters={orders.length > 0 && clear}
      items={shown}
      groupOf={status ? undefined : (order) => (isUnfinished(order) ? 'To do' : 'Closed')}
      row={(order) => ({ ...orderRow(db, order, now), current: order.id === openId, onPress: () => open(order.id) })}
      empty={{
        icon: 'construct-outline',
        title: 'No work orders yet',
        message: create ? invitation : 'They appear here as your colleagues open them.',
        action: create,
      }}
      add={orders.length > 0 && create && { ...create, label: 'Create work order' }}
      pane={openId && <WorkOrderDetail key={openId} id={openId} />}
    />
  );
}
