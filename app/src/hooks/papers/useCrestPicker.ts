import { FILE_MIMES, isImage, LONGEST_CREST_SIDE, t } from '@fmm/core';
import { fromByteArray } from 'base64-js';
import { release } from '../../services/files/local-file';
import { pickFile } from '../../services/files/pick';
import { preparePicture } from '../../services/files/prepare';
import { newId } from '../../utils/new-id';
import { useChanges } from '../useChanges';

export function useCrestPicker(): () => Promise<void> {
  const { perform } = useChanges();
  return async () => {
    const file = await pickFile(FILE_MIMES.filter(isImage));
    if (!file) return;
    const bytes = await preparePicture(file, LONGEST_CREST_SIDE).finally(() => release(file));
    const image = `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    await perform(t('Crest saved'), ['letterhead create', newId(), { part: 'crest', image }]);
  };
}
