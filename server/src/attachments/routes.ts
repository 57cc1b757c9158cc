import {
  ATTACHMENT_PARENTS,
  attachmentName,
  coded,
  EVERYONE_BUT_VIEWERS,
  field,
  LARGEST_FILE_BYTES,
  ROLES,
  type UploadReply,
} from '@fmm/core';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { v7 as newId } from 'uuid';
import { object } from 'yup';
import { memberOf } from '../http/authentication';
import { downloadHeaders } from '../http/download-headers';
import { badRequest, HttpError, notFound, validated } from '../http/errors';
import type { Api } from '../http/route-schema';
import { having, named, text } from '../openapi/shapes';
import type { Services } from '../services';
import { FileVault } from './file-vault';
import { NO_PARENT, storeAttachment, visibleAttachment, type ReceivedFile } from './store-attachment';

const uploadFields = object({
  id: field.id('id').meta({
    description:
      "With the id of the caller's pending attachment this supplies its bytes, and the parent may be left out. Otherwise it makes an attachment. The same id twice stores one file.",
  }),
  parentType: field.choice('parentType', ATTACHMENT_PARENTS),
  parentId: field.id('parentId'),
  caption: field.text('Caption', 300),
});
const downloadParams = object({ id: field.id('id').required() });
const UPLOAD = named('Upload', having({ id: text, fileKey: text, url: text }));

const UPLOADING = `Takes a JPEG, PNG, WebP, GIF, HEIC, AVIF, BMP, TIFF, PDF, XLS, XLSX, CSV, DOC or DOCX file of up to
${LARGEST_FILE_BYTES} bytes. Its content decides its type. The reply's \`url\` needs the bearer token.

| Status | Code | When |
|---|---|---|
| 400 | bad_request, cut_short | The form is wrong or broke off |
| 404 | attachment_gone | The attachment with that id was deleted, or never made |
| 413 | too_big | The file is too large |
| 415 | wrong_type | Not an allowed type, or not what its name says |
| 422 | empty_file, cut_short, refused | No content, no end marker, or \`attachment create\` would be refused |

A file that is refused for its size or content marks its pending attachment as failed.`;

const LIMITS = { fileSize: LARGEST_FILE_BYTES, files: 1, fields: 10, fieldSize: 4096 };

async function receive(vault: FileVault, { file, filename, mimetype }: MultipartFile): Promise<ReceivedFile> {
  const fileKey = await vault.receive(file);
  return { fileKey, name: filename ?? '', declaredMime: mimetype, sizeBytes: file.bytesRead, tooBig: file.truncated };
}

interface Form {
  fields: Map<string, unknown>;
  file?: ReceivedFile;
}

/** Fills `form` as its parts come, in any order, so that the caller can clear up after a failure. */
async function readForm(request: FastifyRequest, vault: FileVault, form: Form): Promise<void> {
  if (!request.isMultipart()) throw badRequest(coded('request.notMultipart', 'Send the file as multipart form data'));
  const options = { limits: LIMITS, throwFileSizeLimit: false };
  try {
    for await (const part of request.parts(options)) {
      if (part.type === 'file') form.file = await receive(vault, part);
      else if (part.value !== '') form.fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    // A failed system call is the server's own fault, such as a full disk. The rest are the form's.
    if (error instanceof Error && 'syscall' in error) throw error;
    throw new HttpError(
      400,
      'cut_short',
      coded('upload.cutShort', 'The upload was cut short, or did not hold exactly one file'),
    );
  }
}

export function attachmentRoutes(app: Api, services: Services): void {
  const vault = new FileVault(services);
  app.addHook('onReady', () => vault.sweep());

  app.post(
    '/attachments',
    {
      schema: {
        summary: 'Upload a file',
        description: UPLOADING,
        access: EVERYONE_BUT_VIEWERS,
        form: uploadFields,
        reply: UPLOAD,
      },
    },
    async (request): Promise<UploadReply> => {
      const actor = memberOf(request);
      const form: Form = { fields: new Map() };
      try {
        await readForm(request, vault, form);
        const { id, ...details } = validated(uploadFields, Object.fromEntries(form.fields));
        if (!form.file) throw badRequest(coded('upload.noFile', 'A file is required'));
        if (!id && !details.parentId) throw badRequest(NO_PARENT);
        return await storeAttachment(services, vault, actor, { ...details, id: id ?? newId() }, form.file);
      } finally {
        if (form.file) await vault.drop(form.file.fileKey);
      }
    },
  );

  app.get(
    '/attachments/:id',
    {
      schema: {
        summary: 'Download a file',
        description: 'For whoever sees its record. It always comes as a download, with `nosniff` and a sandbox policy.',
        access: ROLES,
        params: downloadParams,
        reply: '*/*',
      },
      compress: false,
    },
    async (request, reply) => {
      const { id } = request.params;
      const attachment = await visibleAttachment(services, memberOf(request), id);
      if (!attachment.fileKey) throw notFound(coded('upload.notYet', 'The file has not been uploaded yet'));
      const bytes = await vault.read(attachment.fileKey);
      return reply
        .headers({
          ...downloadHeaders(attachmentName(attachment), attachment.mime),
          'content-length': attachment.sizeBytes,
        })
        .send(bytes);
    },
  );
}
