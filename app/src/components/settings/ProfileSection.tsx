import { commands, ROLE_NAMES, t, unitsOfUser } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { useMe, useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';

export function ProfileSection() {
  const db = useRecords();
  const me = useMe();
  const { save } = useChanges();
  const [renaming, setRenaming] = useState(false);
  return (
    <Section title={t('You')} icon="person" action={{ label: t('Change name'), onPress: () => setRenaming(true) }}>
      <InfoRow icon="person-outline" label={t('Name')} value={me.displayName} />
      <InfoRow icon="mail-outline" label={t('E-mail')} value={me.email} />
      <InfoRow icon="key-outline" label={t('Access')} value={dotted(t(ROLE_NAMES[me.role]), unitsOfUser(db, me))} />
      {renaming && (
        <FormSheet
          title={t('Your name')}
          initial={{ displayName: me.displayName }}
          schema={commands['user rename'].payload}
          onSave={(values) => save(['user rename', me.id, values])}
          onClose={() => setRenaming(false)}
        >
          <TextField name="displayName" label={t('Name')} hint={t('Your colleagues see this.')} autoFocus />
        </FormSheet>
      )}
    </Section>
  );
}
