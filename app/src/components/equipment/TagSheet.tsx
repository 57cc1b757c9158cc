import { commands, t, type Equipment, type Payload } from '@fmm/core';
import { useRef, useState } from 'react';
import { useChanges } from '../../hooks/useChanges';
import { newId } from '../../utils/new-id';
import { TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';

interface TagSheetProps {
  equipment: Equipment;
  /** Saving then leaves `onClose` uncalled, so that the move can follow. */
  thenMove: boolean;
  onClose: () => void;
}

/** Gives unlinked equipment the asset record that it needs for a move or a QR code. */
export function TagSheet({ equipment, thenMove, onClose }: TagSheetProps) {
  const { save } = useChanges();
  const [assetId] = useState(newId);
  const tagged = useRef(false);
  const tag = async (payload: Payload<'equipment tag'>) => {
    const result = await save(['equipment tag', equipment.id, { ...payload, category: t('Equipment') }]);
    tagged.current = result.saved;
    return result;
  };
  return (
    <FormSheet
      title={t('Give it an asset tag')}
      saveLabel={thenMove ? t('Save and go on') : t('Save tag')}
      initial={{ assetId, tag: '' }}
      schema={commands['equipment tag'].payload}
      onSave={tag}
      onClose={() => (thenMove && tagged.current) || onClose()}
    >
      <Text tone="secondary">
        {t('Moves and QR codes belong to assets, so {name} joins the asset register first.', { name: equipment.name })}
      </Text>
      <TextField name="tag" label={t('Tag')} autoCapitalize="characters" autoFocus />
    </FormSheet>
  );
}
