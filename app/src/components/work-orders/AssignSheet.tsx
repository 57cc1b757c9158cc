import { isUnfinished, possibleAssignees, ROLE_NAMES, t, unitName, type WorkOrder } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { OptionSheet } from '../ui/OptionSheet';

interface AssignSheetProps {
  order: WorkOrder;
  onChoose: (userId: string) => void;
  onClose: () => void;
}

export function AssignSheet({ order, onChoose, onClose }: AssignSheetProps) {
  const db = useRecords();
  const options = possibleAssignees(db, order).map(({ id, displayName, role }) => ({
    value: id,
    label: displayName,
    detail: dotted(
      t(ROLE_NAMES[role]),
      t('{count, plural, one {# order} other {# orders}} to do', {
        count: db.find('workOrder', 'assigneeId', id).filter(isUnfinished).length,
      }),
    ),
  }));
  return (
    <OptionSheet
      title={t('Assign to someone who works at {unit}', { unit: unitName(db, order.unitId) })}
      options={options}
      chosen={order.assigneeId ? [order.assigneeId] : []}
      onChange={([userId]) => userId && onChoose(userId)}
      onClose={onClose}
    />
  );
}
