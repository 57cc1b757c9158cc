import { t, TOO_MANY_FILES, type NewFile } from '@fmm/core';
import { useFilePicker } from '../../hooks/attachments/useFilePicker';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';

interface AddFilesProps {
  room: number;
  onFiles: (files: NewFile[]) => unknown;
}

/** The camera and file buttons, under the reasons why any chosen file was left out. */
export function AddFiles({ room, onFiles }: AddFilesProps) {
  const { fromCamera, fromFiles, problems } = useFilePicker(room);
  const add = (files: NewFile[]) => files.length > 0 && onFiles(files);
  return (
    <>
      {problems.length > 0 && <Callout tone="red">{problems.join('\n')}</Callout>}
      {room > 0 ? (
        <ButtonRow
          actions={[
            { label: t('Take photo'), icon: 'camera-outline', onPress: () => fromCamera().then(add) },
            { label: t('Add files'), icon: 'attach', onPress: () => fromFiles().then(add) },
          ]}
        />
      ) : (
        <Text tone="secondary">{t(TOO_MANY_FILES)}.</Text>
      )}
    </>
  );
}
