import { phrase, t, type PlanTarget } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';

const ADVICE = {
  equipment: phrase('A plan belongs to a machine, so add equipment first.'),
  vehicle: phrase('A plan belongs to a machine, so add a vehicle first.'),
  either: phrase('A plan belongs to a machine, so add equipment or a vehicle first.'),
};

/** Stands in for the choice of a machine while there is none: of one kind, or of either. */
export function NoMachines({ kind }: { kind?: PlanTarget }) {
  const nav = useNav();
  return (
    <>
      <Callout tone="amber">{t(ADVICE[kind ?? 'either'])}</Callout>
      <ButtonRow
        actions={[
          kind !== 'vehicle' && {
            label: t('Add equipment'),
            icon: 'add',
            onPress: () => nav.navigate('EquipmentForm'),
          },
          kind !== 'equipment' && {
            label: t('Add a vehicle'),
            icon: 'add',
            onPress: () => nav.navigate('VehicleForm'),
          },
        ]}
      />
    </>
  );
}
