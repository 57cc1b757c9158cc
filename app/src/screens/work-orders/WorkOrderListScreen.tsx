import {
  assigneeName,
  coded,
  isUnfinished,
  listsClosedOrders,
  MAINTAINERS,
  NOBODY,
  ORDER_STATUS_NAMES,
  orderList,
  PRIORITY_NAMES,
  t,
  WORK_KIND_NAMES,
} from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { PastNotice } from '../../components/history/PastNotice';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { FilterPill } from '../../components/ui/OptionSheet';
import { Pill, PillBar, Pills } from '../../components/ui/Pills';
import { ORDER_OVERDUE } from '../../components/work-orders/order-look';
import { orderRow } from '../../components/work-orders/order-row';
import { useWorkActions } from '../../hooks/handing-out/useWorkActions';
import { useEarlierOrders } from '../../hooks/history/usePast';
import { useWorkerOptions } from '../../hooks/preventive/usePlanOptions';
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
const FILTERS = { open: OPEN, overdue: ORDER_OVERDUE, waiting: WAITING, ...OTHER_STATUSES };

export function WorkOrderListScreen({ route }: ScreenProps<'WorkOrders'>) {
  const { status, unit, priority, type, mine, assignee: chosenAssignee } = route.params ?? {};
  const nav = useNav();
  const own = useRecords();
  const may = useRoleMay();
  const now = useNow();
  const units = useUnitOptions('own');
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('WorkOrder', { id }));

  const assignee = mine ? own.actor.id : chosenAssignee;
  const filters = { status, unit, priority, type, assignee };
  const past = useEarlierOrders({ search: query, ...filters });
  const db = past.view ?? own;
  const { isEmpty, total, counts, shown } = orderList(db, query, filters, now);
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
  const clear = () => {
    setQuery('');
    nav.setParams({
      status: undefined,
      unit: undefined,
      priority: undefined,
      type: undefined,
      mine: undefined,
      assignee: undefined,
    });
  };

  return (
    <>
      <ListFrame
        title={t('Work orders')}
        subtitle={t('Most pressing first')}
        count={{ count: shown.total, label: t('Shown'), icon: 'construct' }}
        search={{ placeholder: t('Search number, title, tag or place'), value: query, onChange: setQuery }}
        filters={
          (!isEmpty || past.gaps.length > 0) && (
            <>
              <PillBar>
                <Pills
                  options={[
                    { value: '', label: t(coded('orders.all', 'All')), count: countsAll ? total : undefined },
                    ...optionsFrom(FILTERS).map((filter) => ({ ...filter, count: countOf(filter.value) })),
                  ]}
                  value={status ?? ''}
                  onChange={(next) => nav.setParams({ status: next || undefined })}
                />
              </PillBar>
              <PillBar>
                {MAINTAINERS.includes(db.actor.role) && (
                  <Pill
                    label={t(coded('orders.mine', 'Mine'))}
                    selected={!!mine}
                    onPress={() => nav.setParams({ mine: mine ? undefined : 'yes', assignee: undefined })}
                  />
                )}
                {(units.length > 1 || !!unit) && (
                  <UnitFilter value={unit} onChange={(next) => nav.setParams({ unit: next })} />
                )}
                <FilterPill<string>
                  label={t('Priority')}
                  all={t('Any priority')}
                  options={optionsFrom(PRIORITY_NAMES)}
                  value={priority}
                  onChange={(next) => nav.setParams({ priority: next })}
                />
                <FilterPill<string>
                  label={t('Type')}
                  all={t('Any type')}
                  options={optionsFrom(WORK_KIND_NAMES)}
                  value={type}
                  onChange={(next) => nav.setParams({ type: next })}
                />
                <FilterPill
                  label={t('Assignee')}
                  all={t('Everyone')}
                  options={assignees}
                  value={mine ? undefined : assignee}
                  onChange={(next) => nav.setParams({ assignee: next, mine: undefined })}
                />
              </PillBar>
              <PastNotice gap="orders" past={past} />
            </>
          )
        }
        onClearFilters={!isEmpty && clear}
        items={shown}
        groupOf={
          status
            ? undefined
            : (order) => (isUnfinished(order) ? t(coded('orders.toDo', 'To do')) : t(coded('orders.closed', 'Closed')))
        }
        row={(order) => ({ ...orderRow(db, order, now), current: order.id === openId, onPress: () => open(order.id) })}
        empty={{
          icon: 'construct-outline',
          title: t('No work orders yet'),
          message: create ? invitation : t('They appear here as your colleagues open them.'),
          action: create,
        }}
        add={!isEmpty && create && { ...create, label: t('Create work order') }}
        selectionActions={actions}
        pane={openId && <WorkOrderDetail key={openId} id={openId} />}
      />
      {sheet}
    </>
  );
}
