import { commands, ROLE_NAMES, unitsOfUser } from '@fmm/core';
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
    <Section title="You" icon="person" action={{ label: 'Change name', onPress: () => setRenaming(true) }}>
      <InfoRow icon="person-outline" label="Name" value={me.displayName} />
      <InfoRow icon="mail-outline" label="E-mail" value={me.email} />
      <InfoRow icon="key-outline" label="Access" value={dotted(ROLE_NAMES[me.role], unitsOfUser(db, me))} />
      {renaming && (
        <FormSheet
          title="Your name"
          initial={{ displayName: me.displayName }}
          schema={commands['user rename'].payload}
          onSave={(values) => save(['user rename', me.id, values])}
          onClose={() => setRenaming(false)}
        >
          <TextField name="displayName" label="Name" hint="Your colleagues see this." autoFocus />
        </FormSheet>
      )}
    </Section>
  );
}
