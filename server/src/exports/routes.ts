import { ADMINS, coded, field, SourceReader, type Organisation } from '@fmm/core';
import { callerIn } from '../accounts/sessions';
import { addAuditEntry } from '../audit/entries';
import { memberOf } from '../http/authentication';
import { downloadHeaders } from '../http/download-headers';
import { HttpError } from '../http/errors';
import type { Api } from '../http/route-schema';
import { languageOf } from '../language/languages';
import { having, named, text } from '../openapi/shapes';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { archiveName } from './archive';
import { archiveAside } from './archive-aside';
import { openTicket, sealTicket } from './tickets';

/** Each has a process of its own. */
const MOST_AT_ONCE = 3;
const STALLED_AFTER_MS = 5 * 60_000;
const ARCHIVE_PATH = '/exports/organisation.zip';

const UNDER_WAY = coded('export.underWay', 'Your organisation is being downloaded already. Try again when that ends.');
const TOO_MANY = coded('export.tooMany', 'The server is busy with other downloads. Please try again in a few minutes.');

export function exportRoutes(app: Api, services: Services): void {
  const downloading = new Set<string>();
  function needTurn(orgId: string): void {
    const refusal = downloading.has(orgId) ? UNDER_WAY : downloading.size >= MOST_AT_ONCE && TOO_MANY;
    if (refusal) throw new HttpError(429, 'busy', refusal, 60);
  }

  app.post(
    '/exports',
    {
      schema: {
        summary: 'An address from which to download the whole organisation',
        description: 'It works for a minute, while this session lasts. The archive is in this `Accept-Language`.',
        access: ADMINS,
        reply: named('ExportAddress', having({ path: text })),
      },
    },
    async (request) => {
      needTurn(memberOf(request).orgId);
      const ticket = { sessionHash: request.caller.sessionHash, locale: languageOf(request).locale };
      return { path: `${ARCHIVE_PATH}?ticket=${await sealTicket(services, ticket)}` };
    },
  );

  app.get(
    ARCHIVE_PATH,
    {
      schema: {
        summary: "An organisation's workbook and files",
        description: 'It is made as it is read, so it has no length and no ranges. A failure cuts the connection.',
        access: 'anyone',
        querystring: field.shape({ ticket: field.text('ticket', 500).required() }),
        reply: 'application/zip',
      },
      compress: false,
      exposeHeadRoute: false,
    },
    async (request, reply) => {
      const { sessionHash, locale } = await openTicket(services, request.query.ticket);
      request.caller = await callerIn(services, sessionHash);
      const { orgId, id: userId } = memberOf(request, ADMINS);
      const organisation = await readRecords(services, orgId, (source) =>
        new SourceReader(source).get('organisation', orgId),
      );
      if (reply.raw.destroyed) return reply.send();
      needTurn(orgId);
      downloading.add(orgId);
      reply.raw.setTimeout(STALLED_AFTER_MS).once('close', () => downloading.delete(orgId));

      const at = services.now();
      const entry = { userId, entity: 'organisation', entityId: orgId, action: 'export', diff: {}, at } as const;
      await addAuditEntry(services, orgId, entry);
      const order = { organisation: organisation as Organisation, locale, at };
      const archive = archiveAside(services, order);
      return reply.headers(downloadHeaders(`${archiveName(order)}.zip`, 'application/zip')).send(archive);
    },
  );
}
