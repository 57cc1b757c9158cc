import { commands, odometerField, phrase, t, type Message, type RouteAndRun, type RunStatus } from '@fmm/core';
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

const SAVE_LABELS: Record<AskedStep, Message> = {
  running: phrase('Start run'),
  done: phrase('Finish run'),
  skipped: phrase('Skip run'),
};
const SCHEMA = commands['routeRun status'].payload;
// Only a skipped run may leave its vehicle's odometer unread.
const DRIVEN_SCHEMA = SCHEMA.shape({ km: odometerField });
const COMMON_REASONS = [phrase('Bad weather'), phrase('Vehicle out of service'), phrase('Not needed')];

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
      title={t('{to, select, running {Start {route}} done {Finish {route}} other {Skip {route}}}', {
        to,
        route: route.name,
      })}
      saveLabel={t(SAVE_LABELS[to])}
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
            {to === 'skipped' && (
              <TextField
                name="reason"
                label={t('Reason (optional)')}
                suggestions={COMMON_REASONS.map((reason) => t(reason))}
              />
            )}
            {starting && vehicles.length > 0 && (
              <ChoiceField name="vehicleId" label={t('Vehicle')} options={vehicles} clearable />
            )}
            {starting && vehicle && vehicle.status !== 'active' && (
              <Callout tone="amber">
                {t('{plate} is marked "{status}".', {
                  plate: vehicle.plate,
                  status: vehicleBadge(vehicle.status).label,
                })}
              </Callout>
            )}
            {vehicleId ? (
              <>
                <NumberField
                  name="km"
                  label={t('Odometer (km)')}
                  kind="whole"
                  hint={vehicle && t('The last was {km}.', { km: kmText(vehicle.odometerKm) })}
                  autoFocus={to !== 'skipped'}
                />
                {late && <DateField name="readAt" label={t('Date read')} />}
                <CheckField name="withPosition" label={t('Record where I am')} />
              </>
            ) : (
              to !== 'skipped' && (
                <Text tone="secondary">{t('Without a vehicle there are no kilometres to enter.')}</Text>
              )
            )}
          </>
        );
      }}
    </FormSheet>
  );
}
