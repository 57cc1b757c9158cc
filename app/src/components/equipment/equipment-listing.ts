import {
  dueRank,
  dueText,
  equipmentTable,
  plansOn,
  planStandings,
  shortDate,
  t,
  type ListedEquipment,
} from '@fmm/core';
import type { Listing } from '../../types/listing';
import { conditionBadge } from '../assets/asset-look';
import { DUE_WORDS, statusColumn, unitColumn } from '../lists/columns';
import { EQUIPMENT_ICON, equipmentBadges } from './equipment-look';

/** A card has room for the next service or for the warranty, but not for both. */
const listing =
  (focus: 'service' | 'warranty'): Listing<ListedEquipment> =>
  ({ db, today }) => {
    const nextOn = ({ id }: ListedEquipment) =>
      planStandings(db, plansOn(db, id), today).find(({ plan }) => plan.active);
    const service = (machine: ListedEquipment) => {
      const next = nextOn(machine);
      return next ? dueText(next.plan, next.due, today) : machine.groups.includes('disposed') ? null : t('No plan');
    };
    return {
      name: 'equipment',
      entity: 'equipment',
      columns: [
        { id: 'name', title: t('Name'), value: ({ equipment }) => equipment.name },
        { id: 'tag', title: t('Tag'), width: 110, onCard: true, value: ({ tag }) => tag },
        { id: 'brand', title: t('Brand'), optional: true, onCard: true, value: ({ asset }) => asset?.brand },
        { id: 'model', title: t('Model'), optional: true, onCard: true, value: ({ asset }) => asset?.model },
        {
          id: 'serial',
          title: t('Serial number'),
          optional: true,
          onCard: true,
          value: ({ equipment }) => equipment.serial,
        },
        unitColumn(db, ({ equipment }) => equipment.unitId),
        { id: 'room', title: t('Room'), onCard: true, value: ({ asset }) => asset?.location },
        {
          id: 'service',
          title: t('Next service'),
          width: 180,
          ...DUE_WORDS,
          stays: true,
          onCard: focus === 'service',
          value: service,
          tone: (machine) => nextOn(machine)?.due.state === 'overdue' && 'red',
          rank: (machine) => {
            const next = nextOn(machine);
            return next && dueRank(next.due);
          },
        },
        {
          id: 'warranty',
          title: t('Warranty end'),
          kind: 'date',
          optional: focus === 'service',
          value: ({ equipment }) => equipment.warrantyEnd,
          onCard: ({ equipment: { warrantyEnd } }) =>
            focus === 'warranty' && warrantyEnd && t('Warranty to {date}', { date: shortDate(warrantyEnd) }),
        },
        {
          ...statusColumn<ListedEquipment>(
            (machine) => [
              nextOn(machine)?.due.state === 'overdue' && { label: t('Service overdue'), tone: 'red' },
              ...equipmentBadges(db, machine.equipment, today),
            ],
            270,
          ),
          stays: false,
        },
        {
          id: 'condition',
          title: t('Condition'),
          optional: true,
          value: ({ asset }) => asset && conditionBadge(asset)?.label,
          badges: ({ asset }) => [asset && conditionBadge(asset)],
        },
      ],
      card: () => ({ icon: EQUIPMENT_ICON, tone: 'violet' }),
      sheet: (machines) =>
        equipmentTable(
          db,
          machines.map(({ equipment }) => equipment),
        ),
    };
  };

export const equipmentListing = listing('service');
export const warrantyListing = listing('warranty');
