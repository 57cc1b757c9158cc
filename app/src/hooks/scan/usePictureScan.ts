import { FILE_MIMES, isImage, t } from '@fmm/core';
import { scanFromURLAsync, type BarcodeType } from 'expo-camera';
import { prepareDecoder } from '../../services/barcode-decoder';
import { release } from '../../services/files/local-file';
import { pickFile } from '../../services/files/pick';

/** Gives the codes in a picture that the person picks, for when there is no camera. Throws if it holds none. */
export function usePictureScan(types: BarcodeType[]): () => Promise<string[]> {
  return async () => {
    const picture = await pickFile(FILE_MIMES.filter(isImage));
    if (!picture) return [];
    await prepareDecoder();
    const found = await scanFromURLAsync(picture.uri, types).catch(() => []);
    release(picture);
    if (found.length === 0) throw new Error(t('No code could be read in that picture'));
    return found.map(({ data }) => data);
  };
}
