import { perLanguage } from '../../language/language';
import { linkedNames, recordSearch } from '../../records/record-search';
import { textSearch } from '../../values/text-search';
import type { WorkOrder } from './model';
import { descriptionOf, titleOf } from './system-text';

/** Every typed word must occur in the order or in a name that its row shows: its tag or plate, unit or assignee. */
export const searchOrders = recordSearch<WorkOrder>(
  perLanguage(() =>
    textSearch((order) => [
      order.number === null ? null : `#${order.number}`,
      titleOf(order),
      descriptionOf(order),
      order.location,
    ]),
  ),
  linkedNames(['targetId', ({ targetType }) => targetType], ['unitId', 'unit'], ['assigneeId', 'user']),
);
