import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../../utils/new-id';
import type { LocalFile } from './pick';

export const bytesOf = ({ uri }: LocalFile): Promise<Uint8Array> => new File(uri).bytes();

/** Adds the `file` part to a form that `api` will send. React Native's XMLHttpRequest reads it from its address. */
export function appendFile(form: FormData, { uri, name, mime = 'application/octet-stream' }: LocalFile): void {
  form.append('file', { uri, name, type: mime } as unknown as Blob);
}

const OWN_FOLDER = 'open-files';
/** Where the libraries leave what they have picked, shrunk or printed. */
// eslint-disable-next-line no-restricted-syntax -- names of folders
const LIBRARY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

// Android reads a file's address as a java.net.URI, which refuses the brackets, bar and caret that a URL may hold.
const UNFIT_FOR_NAMES = /[\\/:*?"<>|^[\]]/g;

/** A plain copy under its own name, which is the one that another app shows. Pass it to `release` afterwards. */
export function namedCopy(content: Uint8Array | string, name: string): File {
  const file = new File(Paths.cache, OWN_FOLDER, newId(), name.replace(UNFIT_FOR_NAMES, '-'));
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** A plain copy for a viewer or an upload to read. Pass it to `release` afterwards. */
export async function localFileOf(bytes: Uint8Array, name: string, mime: string): Promise<LocalFile> {
  return { name, mime, size: bytes.length, uri: namedCopy(bytes, `file${/\.\w+$/.exec(name)?.[0] ?? ''}`).uri };
}

/** Deletes the app's own copy of a file. The pickers hand over copies too. */
export function release({ uri }: Pick<LocalFile, 'uri'>): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Clears the plain copies that a crash has left behind, or that another app was still reading. */
export function releaseAll(): void {
  for (const name of [OWN_FOLDER, ...LIBRARY_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
