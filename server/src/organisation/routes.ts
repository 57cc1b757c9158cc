import { ADMINS } from '@fmm/core';
import type { FastifyRequest } from 'fastify';
import { organisationOf } from '../accounts/membership';
import { memberOf } from '../http/authentication';
import type { Api } from '../http/route-schema';
import { languageOf } from '../language/languages';
import type { Services } from '../services';
import { readApart } from '../spreadsheets/read-apart';
import { sheetForm, uploadedSheet } from '../spreadsheets/upload';
import { accessRoutes } from './access-routes';
import { auditQuery, readAudit } from './audit-log';
import { inviteList } from './invite-list';
import { AUDIT_PAGE, PEOPLE_IMPORT } from './replies';

async function dropEmptyFilters(request: FastifyRequest): Promise<void> {
  request.query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
}

export function organisationRoutes(app: Api, services: Services): void {
  app.get(
    '/audit',
    {
      schema: { summary: 'The audit log, newest first', access: ADMINS, querystring: auditQuery, reply: AUDIT_PAGE },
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
      schema: { summary: 'Preview or invite a list of people', access: ADMINS, form: sheetForm, reply: PEOPLE_IMPORT },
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
