import { commands, type Equipment } from '@fmm/core';
import { useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { newId } from '../../utils/new-id';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';

interface TagSheetProps {
  equipment: Equipment;
  saveLabel: string;
  onClose: () => void;
}

/** Gives unlinked equipment the asset record that it needs for a move or a QR code. */
export function TagSheet({ equipment, saveLabel, onClose }: TagSheetProps) {
  const { save } = useChanges();
  const [assetId] = useState(newId);
  return (
    <FormSheet
      title="Give it an asset tag"
      saveLabel={saveLabel}
      initial={{ assetId, tag: '' }}
      schema={commands['equipment tag'].payload}
      onSave={(payload) => save(['equipment tag', equipment.id, payload])}
      onClose={onClose}
    >
      <Text tone="secondary">
        Moves and QR codes belong to assets, so {equipment.name} joins the asset register first.
      </Text>
      <TextField name="tag" label="Tag" autoCapitalize="characters" autoFocus />
    </FormSheet>
  );
}
