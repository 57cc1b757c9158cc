import { commands, kindOfPaper, letterheadOf, PAPER_KINDS, t, type PaperKind } from '@fmm/core';
import { useState } from 'react';
import { Image } from 'react-native';
import { useCrestPicker } from '../../hooks/papers/useCrestPicker';
import { useChanges } from '../../hooks/useChanges';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { radius } from '../../theme';
import { newId } from '../../utils/new-id';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { ButtonRow } from '../ui/Button';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

const CREST = { width: 88, height: 88, borderRadius: radius.control };

function WordingSheet({ kind, onClose }: { kind: PaperKind; onClose: () => void }) {
  const { save } = useChanges();
  return (
    <FormSheet
      title={t(kindOfPaper(kind).name)}
      initial={{ part: kind, text: letterheadOf(useRecords(), kind)?.text ?? null }}
      schema={commands['letterhead create'].payload}
      onSave={(values) => save(['letterhead create', newId(), values])}
      onClose={onClose}
    >
      <TextField
        name="text"
        label={t('Wording')}
        hint={t('Printed above the signatures, and shown to whoever signs on the screen.')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function PapersSection() {
  const db = useRecords();
  const { perform } = useChanges();
  const pickCrest = useCrestPicker();
  const [editing, setEditing] = useState<PaperKind>();
  if (!useRoleMay()('letterhead create')) return null;
  const crest = letterheadOf(db, 'crest')?.image;
  return (
    <Section title={t('Crest and wording')} icon="ribbon" tone="amber">
      <Text tone="secondary">{t('For printed papers. Those that are signed already keep what they had.')}</Text>
      {!!crest && <Image source={{ uri: crest }} resizeMode="contain" aria-label={t('Crest')} style={CREST} />}
      <ButtonRow
        actions={[
          { label: crest ? t('Change crest') : t('Add a crest'), icon: 'image-outline', onPress: pickCrest },
          !!crest && {
            label: t('Remove crest'),
            onPress: () => perform(t('Crest removed'), ['letterhead create', newId(), { part: 'crest' }]),
          },
        ]}
      />
      {PAPER_KINDS.map((kind) => (
        <InfoRow
          key={kind}
          icon="document-text-outline"
          label={t(kindOfPaper(kind).name)}
          value={letterheadOf(db, kind)?.text ?? t('Add your own wording')}
          onPress={() => setEditing(kind)}
        />
      ))}
      {editing && <WordingSheet kind={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
