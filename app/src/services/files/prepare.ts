import {
  claimedMime,
  FILE_EMPTY,
  FILE_TOO_BIG,
  fileNameFor,
  isImage,
  LARGEST_FILE_BYTES,
  phrase,
  t,
  WRONG_FILE_TYPE,
  type NewFile,
} from '@fmm/core';
import { newId } from '../../utils/new-id';
import { bytesOf } from './local-file';
import type { LocalFile } from './pick';
import { shrinkImage } from './shrink-image';

const NOT_A_PICTURE = phrase("It can't be read as a picture. Save it as JPEG or PNG and try again.");

export const preparePicture = (file: LocalFile, longestSide?: number): Promise<Uint8Array> =>
  shrinkImage(file, longestSide).catch(() => Promise.reject(new Error(t(NOT_A_PICTURE))));

/** Readies a picked file for attaching, shrinking it if it is an image. Throws the reason if it can't be attached. */
export async function prepareFile(file: LocalFile): Promise<NewFile> {
  const claimed = claimedMime(file.name, file.mime);
  if (!claimed) throw new Error(t(WRONG_FILE_TYPE));
  if (file.size === 0) throw new Error(t(FILE_EMPTY));
  if (!isImage(claimed) && (file.size ?? 0) > LARGEST_FILE_BYTES) throw new Error(t(FILE_TOO_BIG));
  const mime = isImage(claimed) ? 'image/jpeg' : claimed;
  const bytes = isImage(claimed) ? await preparePicture(file) : await bytesOf(file);
  return { id: newId(), fileName: fileNameFor(file.name, mime), mime, bytes };
}
