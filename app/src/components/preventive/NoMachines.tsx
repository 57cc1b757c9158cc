import type { PlanTarget } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';

const WANTED = { equipment: 'equipment', vehicle: 'a vehicle', either: 'equipment or a vehicle' } as const;

/** Stands in for the choice of a machine while there is none: of one kind, or of either. */
export function NoMachines({ kind }: { kind?: PlanTarget }) {
  const nav = useNav();
  return (
    <>
      <Callout tone="amber">{`A plan belongs to a machine, so add ${WANTED[kind ?? 'either']} first.`}</Callout>
      <ButtonRow
        actions={[
          kind !== 'vehicle' && { label: 'Add equipment', icon: 'add', onPress: () => nav.navigate('EquipmentForm') },
          kind !== 'equipment' && { label: 'Add a vehicle', icon: 'add', onPress: () => nav.navigate('VehicleForm') },
        ]}
      />
    </>
  );
}
