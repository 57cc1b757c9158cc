import { commands, openUnits, t, unitCount } from '@fmm/core';
import { useState } from 'react';
import { languageOptions } from '../../hooks/settings/useLanguageChoice';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useOrganisation, useRecords, useRoleMay } from '../../hooks/useRecords';
import { changedFields } from '../../utils/form-values';
import { dotted } from '../../utils/lists';
import { SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';

function OrganisationSheet({ onClose }: { onClose: () => void }) {
  const { id, name, timeZone, currency, language } = useOrganisation();
  const { save } = useChanges();
  const [initial] = useState({ name, timeZone, currency, language });
  return (
    <FormSheet
      title={t('Organisation')}
      initial={initial}
      schema={commands['organisation update'].payload}
      onSave={(values) => save(['organisation update', id, changedFields(initial, values)])}
      onClose={onClose}
    >
      <TextField name="name" label={t('Name')} />
      <TextField
        name="timeZone"
        label={t('Time zone')}
        hint={t('Such as Europe/Lisbon. Days end by this clock.')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="currency"
        label={t('Currency')}
        hint={t('Such as EUR. Amounts already entered are not converted.')}
        autoCapitalize="characters"
      />
      <SelectField
        name="language"
        label={t('Language of papers')}
        hint={t("Also for mail to people who haven't chosen their own.")}
        options={languageOptions()}
      />
    </FormSheet>
  );
}

export function OrganisationSection() {
  const db = useRecords();
  const nav = useNav();
  const { name, timeZone, currency, language } = useOrganisation();
  const mayEdit = useRoleMay()('organisation update');
  const mayPlan = useRoleMay()('holiday create');
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title={t('Organisation')}
      icon="business"
      tone="green"
      action={mayEdit && { label: t('Edit'), onPress: () => setEditing(true) }}
    >
      <InfoRow icon="business-outline" label={t('Name')} value={name} />
      <InfoRow icon="globe-outline" label={t('Time zone and currency')} value={dotted(timeZone, currency)} />
      <InfoRow
        icon="language-outline"
        label={t('Language of papers')}
        value={languageOptions().find(({ value }) => value === language)?.label ?? language}
      />
      {mayEdit && (
        <InfoRow
          icon="map-outline"
          label={t('Units')}
          value={unitCount(openUnits(db).length)}
          onPress={() => nav.navigate('Units')}
        />
      )}
      {mayPlan && (
        <InfoRow
          icon="calendar-outline"
          label={t('Plans')}
          value={t('Working days and holidays')}
          onPress={() => nav.navigate('WorkingDays')}
        />
      )}
      {editing && <OrganisationSheet onClose={() => setEditing(false)} />}
    </Section>
  );
}
