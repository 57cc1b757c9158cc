import { t } from '@fmm/core';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

/** A file on this device. In a browser, `blob` holds its content. */
export interface LocalFile {
  name: string;
  mime: string | undefined;
  size: number | undefined;
  uri: string;
  blob?: Blob;
}

async function pick(types: readonly string[], multiple: boolean): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: [...types], multiple, base64: false });
  return (assets ?? []).map(({ name, mimeType, size, uri, file }) => ({ name, mime: mimeType, size, uri, blob: file }));
}

// Android knows CSV files by a type of its own.
const withAliases = (mimes: readonly string[]) =>
  mimes.includes('text/csv') ? [...mimes, 'text/comma-separated-values'] : mimes;

/** Opens the file picker for these media types. Gives nothing if the person backs out. */
export const pickFile = async (mimes: readonly string[]): Promise<LocalFile | undefined> =>
  (await pick(withAliases(mimes), false))[0];

export const pickFiles = (mimes: readonly string[]): Promise<LocalFile[]> => pick(withAliases(mimes), true);

export async function takePhoto(): Promise<LocalFile | 'denied' | undefined> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  const photo = (await launchCameraAsync({ mediaTypes: ['images'] })).assets?.[0];
  return (
    photo && { name: `${t('Photo')}.jpg`, mime: 'image/jpeg', size: photo.fileSize, uri: photo.uri, blob: photo.file }
  );
}
