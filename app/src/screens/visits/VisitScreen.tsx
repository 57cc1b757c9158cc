import { coded, commands, t, userName } from '@fmm/core';
import { useState } from 'react';
import { Attachments } from '../../components/attachments/Attachments';
import { FormSheet } from '../../components/form/FormSheet';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { WorkRecords } from '../../components/rounds/WorkRecords';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { VisitFields } from '../../components/visits/VisitFields';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const { id } = route.params;
  const db = useRecords();
  const format = useFormat();
  const { allows, save } = useChanges();
  const deleteTool = useDeleteTool('visit', id, useLeave());
  const [editing, setEditing] = useState(false);
  const visit = db.get('visit', id);
  if (!visit) return <NotFound entity="visit" />;
  const { company, certificate, notes, doneAt, createdBy } = visit;
  return (
    <DetailFrame
      icon="ribbon"
      title={company}
      subtitle={dotted(t(coded('entity.visit', "Contractor's visit")), format.date(doneAt))}
      pending={db.isPending('visit', id)}
      tools={[
        allows(['visit update', id, {}]) && {
          label: t('Edit'),
          icon: 'create-outline',
          onPress: () => setEditing(true),
        },
        deleteTool,
      ]}
    >
      <Columns
        first={
          <>
            <Section title={t('Details')} icon="information">
              <InfoRow icon="ribbon-outline" label={t('Certificate number')} value={certificate} />
              <InfoRow icon="document-text-outline" label={t('Notes')} value={notes} />
              <InfoRow icon="person-outline" label={t('Recorded by')} value={userName(db, createdBy)} />
            </Section>
            <Attachments parentType="visit" parentId={id} />
          </>
        }
        second={
          db.wholeSince !== null && doneAt < db.wholeSince ? (
            <Callout>
              {t("This visit is older than the work kept on this device. Each machine's history shows it.")}
            </Callout>
          ) : (
            <WorkRecords link="visitId" id={id} />
          )
        }
      />
      {editing && (
        <FormSheet
          title={t('Edit the visit')}
          initial={{ company, certificate, notes }}
          schema={commands['visit update'].payload}
          onSave={(values) => save(['visit update', id, values])}
          onClose={() => setEditing(false)}
        >
          <VisitFields />
        </FormSheet>
      )}
    </DetailFrame>
  );
}
