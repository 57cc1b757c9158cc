import { ROLE_NAMES, seesEveryUnit, t, unitsOfUser, type InvitationReport, type SheetOptions } from '@fmm/core';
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
          label={t('Role for rows without one')}
          options={[{ value: '', label: t('Leave them out') }, ...optionsFrom(ROLE_NAMES)]}
          value={options.defaultRole ?? ''}
          onChange={(role) => onChange({ ...options, defaultRole: role || undefined })}
        />
      )}
      {lacks.unit && (
        <Select
          label={t('Unit for technicians and drivers without one')}
          options={[{ value: '', label: t('None for now') }, ...units]}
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
        <Section
          title={t('{count, plural, one {# row left out} other {# rows left out}}', { count: problems.length })}
          icon="alert"
          tone="red"
        >
          <ShortList items={problems}>
            {({ row, reason }, at) => (
              <InfoRow key={at} icon="alert-circle-outline" label={t('Row {row}', { row })} value={reason} />
            )}
          </ShortList>
        </Section>
      )}
      {people.length > 0 && (
        <Section
          title={t('{count, plural, one {# invitation} other {# invitations}}', { count: people.length })}
          icon="people"
          tone="green"
        >
          {admins > 0 && (
            <Callout>
              {t('This list makes {count, plural, one {# administrator} other {# administrators}}.', { count: admins })}
            </Callout>
          )}
          {unitless > 0 && (
            <Callout tone="amber">
              {t(
                '{count, plural, one {# person has no unit, and will see no records until given one.} other {# people have no unit, and will see no records until given one.}}',
                { count: unitless },
              )}
            </Callout>
          )}
          <ShortList items={people}>
            {(person) => (
              <InfoRow
                key={person.email}
                icon={ROLE_LOOKS[person.role].icon}
                label={dotted(t(ROLE_NAMES[person.role]), unitsOfUser(db, person))}
                value={dotted(person.displayName, person.email)}
              />
            )}
          </ShortList>
        </Section>
      )}
      {known.length > 0 && (
        <Section
          title={t('{count, plural, one {# person already here} other {# people already here}}', {
            count: known.length,
          })}
          icon="checkmark"
          tone="grey"
        >
          <ShortList items={known} first={3}>
            {({ row, email }, at) => (
              <InfoRow key={at} icon="person-outline" label={t('Row {row}', { row })} value={email} />
            )}
          </ShortList>
        </Section>
      )}
      {layout && !committed && <SheetChoices kind="people" layout={layout} options={options} onChange={onChange} />}
    </>
  );
}
