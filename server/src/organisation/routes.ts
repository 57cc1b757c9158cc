import { ADMINS } from '@fmm/core';
import type { FastifyRequest } from 'fastify';
import { organisationOf } from '../accounts/membership';
import { memberOf } from '../http/authentication';
import type { Api } from '../http/route-schema';
import { languageOf } from '../language/languages';
import { typed } from '../openapi/shapes';
import type { Services } from '../services';
import { readApart } from '../spreadsheets/read-apart';
import { sheetForm, uploadedSheet } from '../spreadsheets/upload';
import { accessRoutes } from './access-routes';
import { auditQuery, readAudit } from './audit-log';
import { inviteList } from './invite-list';

async function dropEmptyFilters(request: FastifyRequest): Promise<void> {
  request.query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
}

export function organisationRoutes(app: Api, services: Services): void {
  app.get(
    '/audit',
    {
      schema: {
        summary: 'The audit log, newest first',
        description: 'A page has 100 entries, ordered by when each change was made. `from` and `to` both count.',
        access: ADMINS,
        querystring: auditQuery,
        reply: typed('AuditPage'),
      },
      preValidation: dropEmptyFilters,
    },
    async (request) => {
      const { orgId } = memberOf(request);
      return readAudit(services, await organisationOf(services, orgId), request.query);
    },
  );

  app.post(
    '/imports/people',
    {
      schema: {
        summary: 'Preview or invite a list of people',
        description:
          'Takes up to 2,000 rows. Its options are `commit`, `defaultRole`, `defaultUnitId`, `sheet`, `headerRow` and `columns`.',
        access: ADMINS,
        form: sheetForm,
        reply: typed('InvitationReport'),
      },
    },
    async (request) => {
      const admin = memberOf(request);
      const { bytes, options } = await uploadedSheet(request);
      const list = await readApart({ bytes, kind: 'people', options, language: languageOf(request) });
      return inviteList(services, admin, list, options);
    },
  );

  accessRoutes(app, services);
}
