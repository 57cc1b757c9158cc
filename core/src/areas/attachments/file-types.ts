import { formatNumber } from '../../language/formats';
import { coded, phrase, type Message } from '../../language/message';
import { inEnglish, t } from '../../language/translate';
export const MOST_ATTACHMENTS = 20;
export const LARGEST_FILE_BYTES = 25 * 1024 * 1024;
const LONGEST_IMAGE_SIDE = 1600;
export const JPEG_QUALITY = 0.7;

/** SVG is left out on purpose: it can carry scripts. */
const ENDINGS = {
  'image/jpeg': ['jpg', 'jpeg', 'jfif'],
  'image/png': ['png'],
  'image/webp': ['webp'],
  'image/gif': ['gif'],
  'image/heic': ['heic'],
  'image/heif': ['heif'],
  'image/avif': ['avif'],
  'image/bmp': ['bmp'],
  'image/tiff': ['tif', 'tiff'],
  'application/pdf': ['pdf'],
  'text/csv': ['csv'],
  'application/vnd.ms-excel': ['xls'],
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': ['xlsx'],
  'application/msword': ['doc'],
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': ['docx'],
} as const;

export type FileMime = keyof typeof ENDINGS;
export const FILE_MIMES = Object.keys(ENDINGS) as FileMime[];

export const WRONG_FILE_TYPE = coded('file.wrongType', 'Only images, PDF, Excel, CSV and Word files can be attached');
export const FILE_TOO_BIG = coded('file.tooBig', 'A file can be at most 25 MB');
export const FILE_EMPTY = coded('file.empty', 'The file is empty');
export const TOO_MANY_FILES = coded('attachment.tooMany', 'A record can have at most {limit} attachments', {
  limit: MOST_ATTACHMENTS,
});

export const isFileMime = (mime: string | undefined): mime is FileMime => FILE_MIMES.includes(mime as FileMime);
export const isImage = (mime: string): boolean => mime.startsWith('image/');
export const isPdf = (mime: string): boolean => mime === 'application/pdf';
export const showsInApp = (mime: string): boolean => isImage(mime) || isPdf(mime);
const endingOf = (mime: FileMime): string => ENDINGS[mime][0];

const ENDING = /\.([a-z][a-z0-9]{1,4})$/i;

/** What a file says that it is. Its name counts first, since Windows gives CSV files Excel's type. */
export function claimedMime(name: string, declared: string | undefined): FileMime | undefined {
  const ending = ENDING.exec(name)?.[1]?.toLowerCase();
  if (!ending) return isFileMime(declared) ? declared : undefined;
  return FILE_MIMES.find((mime) => (ENDINGS[mime] as readonly string[]).includes(ending));
}

export const hasEnding = (name: string): boolean => ENDING.test(name);

export const LONGEST_FILE_NAME = 200;

export const namelessFile = (mime: string): Message => (isImage(mime) ? phrase('Photo') : phrase('File'));

/** A name that is safe to store and to save under, with the ending of what the file really is. */
export function fileNameFor(name: string | null, mime: FileMime): string {
  const tidy = (name ?? '').replace(/[\\/:\p{Cc}\p{Cf}\p{Surrogate}]/gu, '-').trim();
  const ending = claimedMime(tidy, undefined) === mime ? ENDING.exec(tidy)?.[1] : endingOf(mime);
  const stem = [...tidy.replace(ENDING, '')].slice(0, 90).join('');
  return `${stem || inEnglish(namelessFile(mime))}.${ending}`;
}

/** The size at which an image is stored. Small ones are never enlarged. */
export function storedImageSize(
  width: number,
  height: number,
  longestSide = LONGEST_IMAGE_SIDE,
): { width: number; height: number } {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** "240 KB", "1.5 MB". */
export const fileSizeText = (bytes: number): string =>
  bytes < 1024 * 1024
    ? t('{size} KB', { size: Math.ceil(bytes / 1024) })
    : t('{size} MB', { size: formatNumber(bytes / 1024 / 1024, 1) });
