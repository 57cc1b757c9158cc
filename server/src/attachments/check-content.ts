import { claimedMime, coded, hasEnding, isFileMime, isImage, WRONG_FILE_TYPE, type FileMime } from '@fmm/core';
import { fileTypeFromStream } from 'file-type/node';
import type { Readable } from 'node:stream';
import { HttpError } from '../http/errors';

const HEAD_BYTES = 4096;

const MARKS = {
  jpegEnd: Buffer.from([0xff, 0xd9]),
  pngEnd: Buffer.from('IEND'),
  pdfObject: Buffer.from('endobj'),
  pdfEnd: Buffer.from('%%EOF'),
  zipEnd: Buffer.from('PK\x05\x06'),
  // Old Excel and Word files share one container, and differ in the names of its streams.
  workbook: Buffer.from('Workbook\0', 'utf16le'),
  oldWorkbook: Buffer.from('Book\0', 'utf16le'),
  wordDocument: Buffer.from('WordDocument\0', 'utf16le'),
};
const LONGEST_MARK = Math.max(...Object.values(MARKS).map((mark) => mark.length));

interface Survey {
  head: Buffer;
  /** Where each mark last occurs. */
  last: Partial<Record<keyof typeof MARKS, number>>;
}

async function surveyOf(bytes: Readable): Promise<Survey> {
  const survey: Survey = { head: Buffer.alloc(0), last: {} };
  let carried = Buffer.alloc(0);
  let read = 0;
  for await (const chunk of bytes as AsyncIterable<Buffer>) {
    const window = Buffer.concat([carried, chunk]);
    if (read < HEAD_BYTES) survey.head = Buffer.concat([survey.head, chunk]).subarray(0, HEAD_BYTES);
    for (const name of Object.keys(MARKS) as (keyof typeof MARKS)[]) {
      const at = window.lastIndexOf(MARKS[name]);
      if (at >= 0) survey.last[name] = read - carried.length + at;
    }
    read += chunk.length;
    carried = window.subarray(-LONGEST_MARK);
  }
  return survey;
}

/** CSV has no signature: it is text that is not markup or a PDF. */
function isPlainText(head: Buffer): boolean {
  const encoding = head[0] === 0xff && head[1] === 0xfe ? 'utf-16le' : 'utf-8';
  const text = new TextDecoder(encoding).decode(head);
  return !/^\s*(<|%PDF)|[^\P{Cc}\t\r\n\f\u0080-\u009f]/u.test(text);
}

async function detectedMime(open: () => Promise<Readable>, { last }: Survey): Promise<string | undefined> {
  const bytes = await open();
  // The detector throws on some damaged files, which are then of no known type.
  const found = await fileTypeFromStream(bytes).catch(() => undefined);
  bytes.destroy();
  if (found?.ext !== 'cfb') return found?.ext === 'apng' ? 'image/png' : found?.mime;
  if (last.wordDocument) return 'application/msword';
  return (last.workbook ?? last.oldWorkbook) ? 'application/vnd.ms-excel' : undefined;
}

function isCutShort(mime: string | undefined, { head, last }: Survey): boolean {
  // The detector needs more than the start of these two to name them.
  const start = head.toString('latin1', 0, 4);
  if (start === 'PK\x03\x04') return !last.zipEnd;
  if (start === '\x89PNG') return !last.pngEnd;
  if (mime === 'application/pdf') return (last.pdfEnd ?? -1) < (last.pdfObject ?? 0);
  return mime === 'image/jpeg' && !last.jpegEnd;
}

/** What a file really is. Throws if that is not allowed, not whole, or not what its name says. */
export async function checkContent(open: () => Promise<Readable>, name: string, declared: string): Promise<FileMime> {
  const claimed = claimedMime(name, declared);
  if (!claimed && hasEnding(name)) throw new HttpError(415, 'wrong_type', WRONG_FILE_TYPE);
  const survey = await surveyOf(await open());
  const mime = claimed === 'text/csv' && isPlainText(survey.head) ? claimed : await detectedMime(open, survey);
  if (isCutShort(mime, survey))
    throw new HttpError(422, 'cut_short', coded('file.cutShort', 'The file is cut short. Save or copy it again.'));
  if (!claimed && !isFileMime(mime)) throw new HttpError(415, 'wrong_type', WRONG_FILE_TYPE);
  // A PNG that calls itself a JPEG is common, and does no harm.
  const isAsClaimed = !claimed || mime === claimed || (isImage(claimed) && isImage(mime ?? ''));
  if (isFileMime(mime) && isAsClaimed) return mime;
  throw new HttpError(
    415,
    'wrong_type',
    coded('file.misnamed', "The file's content is not what its name says. {rule}.", { rule: WRONG_FILE_TYPE }),
  );
}
