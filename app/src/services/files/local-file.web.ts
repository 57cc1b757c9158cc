import type { LocalFile } from './pick';

export const bytesOf = async ({ blob }: LocalFile): Promise<Uint8Array> =>
  new Uint8Array(await (blob as Blob).arrayBuffer());

export function appendFile(form: FormData, { blob, name }: LocalFile): void {
  form.append('file', blob as Blob, name);
}

export async function localFileOf(bytes: Uint8Array, name: string, mime: string): Promise<LocalFile> {
  const blob = new Blob([bytes as BlobPart], { type: mime });
  return { name, mime, size: blob.size, uri: URL.createObjectURL(blob), blob };
}

export const release = ({ uri }: Pick<LocalFile, 'uri'>): void => URL.revokeObjectURL(uri);
