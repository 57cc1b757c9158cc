import { commands, kmField, type RouteAndRun, type RunStatus } from '@fmm/core';
import { useRunSteps, type RunStep } from '../../hooks/fleet/useRunSteps';
import { useVehicleOptions } from '../../hooks/fleet/useVehicleOptions';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { CheckField, ChoiceField, DateField, NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { kmText, vehicleBadge } from './fleet-look';

export type AskedStep = Exclude<RunStatus, 'planned'>;

const VERBS: Record<AskedStep, string> = { running: 'Start', done: 'Finish', skipped: 'Skip' };
const SCHEMA = commands['routeRun status'].payload;
// Only a skipped run may leave its vehicle's odometer unread.
const DRIVEN_SCHEMA = SCHEMA.shape({ km: kmField('Odometer') });
const COMMON_REASONS = ['Bad weather', 'Vehicle out of service', 'Not needed'];

export function RunSheet({ route, run, to, onClose }: RouteAndRun & { to: AskedStep; onClose: () => void }) {
  const db = useRecords();
  const takeStep = useRunSteps(run);
  const starting = to === 'running';
  const late = run.date < useToday();
  const vehicles = useVehicleOptions(route.unitId, route.vehicleId);
  const initial = {
    vehicleId: starting ? route.vehicleId : run.vehicleId,
    km: null as number | null,
    readAt: late ? run.date : null,
    reason: null as string | null,
    withPosition: false,
  };
  const toStep = ({ vehicleId, km, readAt, reason }: typeof initial): RunStep => ({
    to,
    ...(vehicleId && { km, ...(readAt && { readAt }) }),
    ...(starting && { vehicleId }),
    ...(to === 'skipped' && { reason }),
  });
  return (
    <FormSheet
      title={`${VERBS[to]} ${route.name}`}
      saveLabel={`${VERBS[to]} run`}
      initial={initial}
      schema={to === 'skipped' ? SCHEMA : DRIVEN_SCHEMA}
      toPayload={(values) => ({ ...toStep(values), from: run.status })}
      onSave={(values) => takeStep(toStep(values), values.withPosition)}
      onClose={onClose}
    >
      {({ vehicleId }) => {
        const vehicle = db.get('vehicle', vehicleId);
        return (
          <>
            {to === 'skipped' && <TextField name="reason" label="Reason (optional)" suggestions={COMMON_REASONS} />}
            {starting && vehicles.length > 0 && (
              <ChoiceField name="vehicleId" label="Vehicle" options={vehicles} clearable />
            )}
            {starting && vehicle && vehicle.status !== 'active' && (
              <Callout tone="amber">{`${vehicle.plate} is marked "${vehicleBadge(vehicle.status).label}".`}</Callout>
            )}
            {vehicleId ? (
              <>
                <NumberField
                  name="km"
                  label="Odometer (km)"
                  kind="whole"
                  hint={vehicle && `The last was ${kmText(vehicle.odometerKm)}.`}
                  autoFocus={to !== 'skipped'}
                />
                {late && <DateField name="readAt" label="Date read" />}
                <CheckField name="withPosition" label="Record where I am" />
              </>
            ) : (
              to !== 'skipped' && <Text tone="secondary">Without a vehicle there are no kilometres to enter.</Text>
            )}
          </>
        );
      }}
    </FormSheet>
  );
}
