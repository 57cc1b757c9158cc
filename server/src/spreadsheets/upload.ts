import { coded, field, LARGEST_SHEET_BYTES, ROLES, SHEET_TOO_LARGE, type SheetOptions } from '@fmm/core';
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';
import { badRequest, HttpError, validated } from '../http/errors';

export const optionsSchema = field.shape({
  commit: field.flag('commit'),
  sheet: field.text('sheet', 200),
  headerRow: field.whole('headerRow', 1, 1_048_576),
  columns: object()
    .typeError(coded('import.columnsNotObject', 'columns must be an object'))
    .test('headings', coded('import.badColumns', 'columns must give a heading, or null, for each field'), (columns) =>
      Object.values(columns ?? {}).every((heading) => heading === null || typeof heading === 'string'),
    ),
  createUnits: field.flag('createUnits'),
  defaultUnitId: field.id('defaultUnitId'),
  defaultRole: field.choice('defaultRole', ROLES),
  dateOrder: field.choice('dateOrder', ['dmy', 'mdy'] as const),
  decimalMark: field.choice('decimalMark', ['.', ','] as const),
});

function optionsIn(sent: unknown): SheetOptions {
  let parsed = sent;
  try {
    if (typeof sent === 'string') parsed = JSON.parse(sent || '{}');
  } catch {
    throw badRequest(coded('import.optionsNotJson', 'options must be JSON'));
  }
  return validated(optionsSchema, parsed);
}

/** The `file` and `options` parts of a request, in either order. */
export async function uploadedSheet(request: FastifyRequest): Promise<{ bytes: Buffer; options: SheetOptions }> {
  if (!request.isMultipart()) throw badRequest(coded('request.notMultipart', 'Send the file as multipart form data'));
  let bytes: Buffer | undefined;
  let options: unknown = {};
  const limits = { fileSize: LARGEST_SHEET_BYTES, files: 1, fields: 5, fieldSize: 20_000 };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else if (part.fieldname === 'options') options = part.value;
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new HttpError(413, 'too_big', SHEET_TOO_LARGE);
    }
    throw badRequest(coded('import.uploadIncomplete', 'The upload was incomplete. Send one file, and try again.'));
  }
  if (!bytes) throw badRequest(coded('import.noFile', 'Choose a file'));
  return { bytes, options: optionsIn(options) };
}
