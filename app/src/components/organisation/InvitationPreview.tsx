import { counted, ROLE_NAMES, seesEveryUnit, unitsOfUser, type InvitationReport, type SheetOptions } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { dotted, optionsFrom } from '../../utils/lists';
import { ROLE_LOOKS } from '../accounts/role-look';
import { SheetChoices } from '../imports/SheetChoices';
import { Callout } from '../ui/Callout';
import { Card, Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Select } from '../ui/Select';
import { ShortList } from '../ui/ShortList';

interface InvitationPreviewProps {
  report: InvitationReport;
  options: SheetOptions;
  onChange: (options: SheetOptions) => void;
}

function Defaults({ report: { lacks }, options, onChange }: InvitationPreviewProps) {
  const units = useUnitOptions('all');
  if (!lacks.role && !lacks.unit) return null;
  return (
    <Card>
      {lacks.role && (
        <Select
          label="Role for rows without one"
          options={[{ value: '', label: 'Leave them out' }, ...optionsFrom(ROLE_NAMES)]}
          value={options.defaultRole ?? ''}
          onChange={(role) => onChange({ ...options, defaultRole: role || undefined })}
        />
      )}
      {lacks.unit && (
        <Select
          label="Unit for technicians and drivers without one"
          options={[{ value: '', label: 'None for now' }, ...units]}
          value={options.defaultUnitId ?? ''}
          onChange={(unitId) => onChange({ ...options, defaultUnitId: unitId || undefined })}
        />
      )}
    </Card>
  );
}

/** What becomes, or became, of each row of a list of people. */
export function InvitationPreview(props: InvitationPreviewProps) {
  const { report, options, onChange } = props;
  const { people, known, problems, layout, committed } = report;
  const db = useRecords();
  const unitless = people.filter(({ role, unitIds }) => !seesEveryUnit(role) && unitIds.length === 0).length;
  const admins = people.filter(({ role }) => role === 'admin').length;
  return (
    <>
      {!committed && <Defaults {...props} />}
      {problems.length > 0 && (
        <Section title={`${counted(problems.length, 'row')} left out`} icon="alert" tone="red">
          <ShortList items={problems}>
            {({ row, reason }, at) => (
              <InfoRow key={at} icon="alert-circle-outline" label={`Row ${row}`} value={reason} />
            )}
          </ShortList>
        </Section>
      )}
      {people.length > 0 && (
        <Section title={counted(people.length, 'invitation')} icon="people" tone="green">
          {admins > 0 && <Callout>This list makes {counted(admins, 'administrator')}.</Callout>}
          {unitless > 0 && (
            <Callout tone="amber">
              {counted(unitless, 'person has', 'people have')} no unit, and will see no records until given one.
            </Callout>
          )}
          <ShortList items={people}>
            {(person) => (
              <InfoRow
                key={person.email}
                icon={ROLE_LOOKS[person.role].icon}
                label={dotted(ROLE_NAMES[person.role], unitsOfUser(db, person))}
                value={dotted(person.displayName, person.email)}
              />
            )}
          </ShortList>
        </Section>
      )}
      {known.length > 0 && (
        <Section title={`${counted(known.length, 'person', 'people')} already here`} icon="checkmark" tone="grey">
          <ShortList items={known} first={3}>
            {({ row, email }, at) => <InfoRow key={at} icon="person-outline" label={`Row ${row}`} value={email} />}
          </ShortList>
        </Section>
      )}
      {layout && !committed && <SheetChoices kind="people" layout={layout} options={options} onChange={onChange} />}
    </>
  );
}
