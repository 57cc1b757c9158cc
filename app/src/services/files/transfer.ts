import { ATTACHMENT_GONE, attachmentPath, type Upload } from '@fmm/core';
import { api, ApiError, authorisation } from '../api';
import { asTransportError } from '../sync/transport';
import { appendFile, localFileOf, release } from './local-file';

/** The server has judged the file or its sender, so sending it again would change nothing. */
const REFUSALS = [403, 413, 415, 422];

export const upload: Upload = async ({ id, fileName, mime }, bytes, onProgress) => {
  const headers = authorisation();
  const file = await localFileOf(bytes, fileName, mime);
  // The op has made the attachment. Naming no parent keeps a discarded one from being made again.
  const data = new FormData();
  data.append('id', id);
  appendFile(data, file);
  try {
    await api({
      method: 'post',
      url: '/attachments',
      headers,
      data,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    });
    return { result: 'stored' };
  } catch (error) {
    if (error instanceof ApiError && !error.endsSession) {
      if (error.code === ATTACHMENT_GONE) return { result: 'gone' };
      if (REFUSALS.includes(error.status ?? 0)) return { result: 'refused', reason: error.message };
    }
    throw await asTransportError(error);
  } finally {
    release(file);
  }
};

export const download = async (id: string): Promise<Uint8Array> =>
  new Uint8Array(await api<ArrayBuffer>({ url: attachmentPath(id), responseType: 'arraybuffer' }));
