import {
  assigneeName,
  coded,
  isUnfinished,
  listsClosedOrders,
  MAINTAINERS,
  NOBODY,
  ORDER_STATUS_NAMES,
  PRIORITY_NAMES,
  t,
  WORK_KIND_NAMES,
} from '@fmm/core';
import { useMemo } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { PastNotice } from '../../components/history/PastNotice';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { FilterPill } from '../../components/ui/OptionSheet';
import { Pill } from '../../components/ui/Pills';
import { orderListing } from '../../components/work-orders/order-listing';
import { ORDER_OVERDUE } from '../../components/work-orders/order-look';
import { useWorkActions } from '../../hooks/handing-out/useWorkActions';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useWorkerOptions } from '../../hooks/preventive/usePlanOptions';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { useNow } from '../../hooks/work-orders/useNow';
import { useOrderList } from '../../hooks/work-orders/useOrderList';
import { optionsFrom } from '../../utils/lists';
import { WorkOrderDetail } from './WorkOrderScreen';

const { open: OPEN, waiting: WAITING, ...OTHER_STATUSES } = ORDER_STATUS_NAMES;
const TO_DO = coded('orders.toDo', 'To do');
// Home's three counts come first, so that the chosen one is in view on a phone.
const FILTERS = { open: OPEN, overdue: ORDER_OVERDUE, waiting: WAITING, toDo: TO_DO, ...OTHER_STATUSES };

export function WorkOrderListScreen() {
  const address = useListAddress('status', 'unit', 'priority', 'type', 'mine', 'assignee');
  const { status, unit, priority, type, mine, assignee: chosenAssignee } = address.filters;
  const nav = useNav();
  const own = useRecords();
  const may = useRoleMay();
  const now = useNow();
  const units = useUnitOptions('own');

  const assignee = mine ? own.actor.id : chosenAssignee;
  const filters = { status, unit, priority, type, assignee };
  const { db, past, exports, isEmpty, total, counts, shown } = useOrderList(address.query, filters, now);
  const listing = useMemo(() => orderListing(now), [now]);
  // A count that would leave out older closed orders is not given.
  const countsAll = own.wholeSince === null || (!status && past.state === 'whole' && past.leftOut === 0);
  const countOf = (filter: keyof typeof counts) =>
    countsAll || !listsClosedOrders(filter) ? counts[filter] : undefined;
  const { actions, sheet } = useWorkActions(db);
  const workers = useWorkerOptions();
  const assignees = [{ value: NOBODY, label: assigneeName(db, null) }, ...workers];
  // Someone who has left may still hold orders, and a link may ask for theirs.
  if (assignee && !assignees.some(({ value }) => value === assignee))
    assignees.push({ value: assignee, label: assigneeName(db, assignee) });
  const create = may('workOrder create') && { label: t('Create'), onPress: () => nav.navigate('WorkOrderForm') };
  const invitation =
    db.actor.role === 'driver'
      ? t('Open one when a vehicle has a defect.')
      : t('Open one when something needs repair.');

  return (
    <>
      <ListFrame
        title={t('Work orders')}
        address={address}
        search={t('Search number, title, tag or place')}
        views={{
          options: [
            { value: '', label: t(coded('orders.all', 'All')), count: countsAll ? total : undefined },
            ...optionsFrom(FILTERS).map((filter) => ({ ...filter, count: countOf(filter.value) })),
          ],
          ...address.filter('status'),
        }}
        filters={
          <>
            {MAINTAINERS.includes(db.actor.role) && (
              <Pill
                label={t(coded('orders.mine', 'Mine'))}
                selected={!!mine}
                onPress={() => address.setFilters({ mine: mine ? undefined : 'yes', assignee: undefined })}
              />
            )}
            {(units.length > 1 || !!unit) && <UnitFilter {...address.filter('unit')} />}
            <FilterPill<string>
              label={t('Priority')}
              all={t('Any priority')}
              options={optionsFrom(PRIORITY_NAMES)}
              {...address.filter('priority')}
            />
            <FilterPill<string>
              label={t('Type')}
              all={t('Any type')}
              options={optionsFrom(WORK_KIND_NAMES)}
              {...address.filter('type')}
            />
            <FilterPill
              label={t('Assignee')}
              all={t('Everyone')}
              options={assignees}
              value={mine ? undefined : assignee}
              onChange={(next) => address.setFilters({ assignee: next, mine: undefined })}
            />
          </>
        }
        isEmpty={isEmpty && past.gaps.length === 0}
        listing={listing}
        exports={exports}
        pane={{ Detail: WorkOrderDetail, openScreen: (id) => nav.navigate('WorkOrder', { id }) }}
        items={shown}
        groupOf={status ? undefined : (order) => (isUnfinished(order) ? t(TO_DO) : t(coded('orders.closed', 'Closed')))}
        empty={{
          icon: 'construct-outline',
          title: t('No work orders yet'),
          message: create ? invitation : t('They appear here as your colleagues open them.'),
          action: create,
        }}
        add={!isEmpty && create && { ...create, label: t('Create work order') }}
        selectionActions={actions}
      >
        {!!exports.lacks && <PastNotice gap="orders" past={past} />}
      </ListFrame>
      {sheet}
    </>
  );
}
