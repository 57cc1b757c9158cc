import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../../utils/new-id';
import type { LocalFile } from './pick';

export const bytesOf = ({ uri }: LocalFile): Promise<Uint8Array> => new File(uri).bytes();

/** Adds the `file` part to a form that `api` will send. React Native's XMLHttpRequest reads it from its address. */
export function appendFile(form: FormData, { uri, name, mime = 'application/octet-stream' }: LocalFile): void {
  form.append('file', { uri, name, type: mime } as unknown as Blob);
}

const scratch = () => new Directory(Paths.cache, 'open-files');

/** A plain copy for a viewer or an upload to read. Pass it to `release` afterwards. */
export async function localFileOf(bytes: Uint8Array, name: string, mime: string): Promise<LocalFile> {
  const file = new File(scratch(), `${newId()}.${name.split('.').at(-1)}`);
  file.create({ intermediates: true });
  file.write(bytes);
  return { name, mime, size: bytes.length, uri: file.uri };
}

/** Deletes the app's own copy of a file. The pickers hand over copies too. */
export function release({ uri }: Pick<LocalFile, 'uri'>): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Clears the plain copies that a crash has left behind. */
export function releaseAll(): void {
  if (scratch().exists) scratch().delete();
}
