import { coded, commands, latestTechnicalLead, t, technicalLeadOf } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';

export function TechnicalLeadSection({ unitId }: { unitId: string }) {
  const db = useRecords();
  const { save } = useChanges();
  const mayName = useRoleMay()('unit nameLead');
  const [editing, setEditing] = useState(false);
  const lead = technicalLeadOf(db, unitId);
  const { name = null, registration = null } = lead ?? latestTechnicalLead(db) ?? {};
  const title = t(coded('entity.technicalLead', 'Technical lead'));
  return (
    <Section
      title={title}
      icon="person"
      tone="violet"
      action={mayName && { label: lead ? t('Edit') : t('Name one'), onPress: () => setEditing(true) }}
    >
      <Text tone={lead ? undefined : 'secondary'}>
        {lead
          ? dotted(lead.name, lead.registration)
          : t('Nobody is named for this building, so the line to sign on has no name.')}
      </Text>
      {editing && (
        <FormSheet
          title={title}
          initial={{ name, registration }}
          schema={commands['unit nameLead'].payload}
          onSave={(values) => save(['unit nameLead', unitId, values])}
          onClose={() => setEditing(false)}
        >
          <TextField name="name" label={t('Name')} autoCapitalize="words" />
          <TextField name="registration" label={t('Professional registration')} />
        </FormSheet>
      )}
    </Section>
  );
}
