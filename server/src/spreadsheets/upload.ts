import {
  ASSET_STATUSES,
  coded,
  field,
  isDateInterval,
  LARGEST_SHEET_BYTES,
  ROLES,
  SHEET_TOO_LARGE,
  type AssetStatus,
  type Message,
  type SheetOptions,
} from '@fmm/core';
import type { FastifyRequest } from 'fastify';
import { mixed, object } from 'yup';
import { badRequest, HttpError, validated } from '../http/errors';

/** An object whose keys are the caller's own words. */
const answers = <Value>(complaint: Message, jsonSchema: object, fits: (value: unknown) => boolean) =>
  mixed<Record<string, Value>>()
    .meta({ jsonSchema: { type: 'object', additionalProperties: jsonSchema } })
    .test(
      'answers',
      complaint,
      (given = {}) => typeof given === 'object' && !Array.isArray(given) && Object.values(given ?? {}).every(fits),
    );

const ticks = (option: string) =>
  answers<boolean>(
    coded('import.badTicks', '{option} must give true or false for each entry', { option }),
    { type: 'boolean' },
    (value) => typeof value === 'boolean',
  );

export const optionsSchema = field.shape({
  commit: field
    .flag('commit')
    .meta({ description: 'Writes, unless a question is open. Without it the call is a preview.' }),
  sheet: field.text('sheet', 200).meta({ description: "The sheet's name." }),
  headerRow: field
    .whole('headerRow', 0, 1_048_576)
    .meta({ description: "The header's row number from 1, or 0 for none." }),
  columns: answers<string | null>(
    coded('import.badColumns', 'columns must give a heading, or null, for each field'),
    { type: ['string', 'null'] },
    (heading) => heading === null || typeof heading === 'string',
  ).meta({ description: "The heading of each field's column, as in the reply's `columns`. Null leaves a field out." }),
  statuses: answers<AssetStatus>(
    coded('import.badStatuses', 'statuses must give one of these for each word: {statuses}', {
      statuses: ASSET_STATUSES.join(', '),
    }),
    { enum: [...ASSET_STATUSES] },
    (status) => ASSET_STATUSES.some((each) => each === status),
  ).meta({ description: "What each of the file's status words means." }),
  ownFields: ticks('ownFields').meta({ description: 'By heading, whether another column is kept as an own field.' }),
  sums: ticks('sums').meta({ description: "By row number, whether a budget's row only adds up others." }),
  makeTags: field.flag('makeTags').meta({ description: 'Makes tags for rows that have none.' }),
  makeNames: field.flag('makeNames').meta({ description: 'Makes names for rows that have none.' }),
  overwrite: ticks('overwrite').meta({
    description:
      "Whether the file's value replaces a person's: by the `key` of a listed value, or for all `conflicts` or all `outdated`.",
  }),
  sameAssets: ticks('sameAssets').meta({
    description:
      'By the tag of one of the `lookalikes`, or `*` for the rest: true if it is that asset, false if a new one.',
  }),
  interval: field
    .text('interval')
    .test(
      'interval',
      coded('import.badInterval', 'interval must be a time such as “90 days” or “12 months”'),
      (text) => text === undefined || isDateInterval(String(text)),
    )
    .meta({
      description: 'Such as `12 months`: the interval of new plans whose rows give a due date or a task, and none.',
    }),
  checklists: answers<string | null>(
    coded('import.badChecklists', "checklists must give a template's id, or null, for each task"),
    { type: ['string', 'null'] },
    (id) => id === null || typeof id === 'string',
  ).meta({
    description:
      'By the name of one of the reply’s `tasks`, the id of a template or starter whose checklist its new plans take.',
  }),
  multiply: field
    .flag('multiply')
    .meta({ description: "Gives a budget's rows that have no total their quantity × price." }),
  createUnits: field.flag('createUnits').meta({ description: 'Creates unknown units. Only for administrators.' }),
  defaultUnitId: field.id('defaultUnitId').meta({ description: 'The unit of new records that name none.' }),
  defaultRole: field.choice('defaultRole', ROLES).meta({ description: 'For people whose row names no role.' }),
  dateOrder: field
    .choice('dateOrder', ['dmy', 'mdy'] as const)
    .meta({ description: "For columns that don't settle it themselves." }),
  decimalMark: field
    .choice('decimalMark', ['.', ','] as const)
    .meta({ description: "For columns that don't settle it themselves." }),
});

/** The `form` of a route that reads it with `uploadedSheet`. */
export const sheetForm = object({ options: optionsSchema });

function optionsIn(sent: unknown): SheetOptions {
  let parsed = sent;
  try {
    if (typeof sent === 'string') parsed = JSON.parse(sent || '{}');
  } catch {
    throw badRequest(coded('import.optionsNotJson', 'options must be JSON'));
  }
  return validated(optionsSchema, parsed);
}

const LONGEST_FILE_NAME = 200;

interface Upload {
  bytes: Buffer;
  fileName: string;
  options: SheetOptions;
}

/** The `file` and `options` parts of a request, in either order. */
export async function uploadedSheet(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw badRequest(coded('request.notMultipart', 'Send the file as multipart form data'));
  let bytes: Buffer | undefined;
  let name = '';
  let options: unknown = {};
  const limits = { fileSize: LARGEST_SHEET_BYTES, files: 1, fields: 5, fieldSize: 100_000 };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') [name, bytes] = [part.filename ?? '', await part.toBuffer()];
      else if (part.fieldname === 'options') options = part.value;
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new HttpError(413, 'too_big', SHEET_TOO_LARGE);
    }
    throw badRequest(coded('import.uploadIncomplete', 'The upload was incomplete. Send one file, and try again.'));
  }
  if (!bytes) throw badRequest(coded('import.noFile', 'Choose a file'));
  const fileName = name.slice(0, LONGEST_FILE_NAME).replace(/[\p{Control}\p{Surrogate}]/gu, '');
  return { bytes, fileName, options: optionsIn(options) };
}
