import {
  field,
  MOST_IDS_ASKED,
  OFFICE,
  PAST_SUBJECTS,
  phrase,
  REPORT_KINDS,
  ROLES,
  ROWS_WANTED,
  type HistoryQuery,
  type QuestionName,
} from '@fmm/core';
import type { FastifySchema } from 'fastify';
import { object } from 'yup';
import { memberOf } from '../http/authentication';
import type { Api } from '../http/route-schema';
import { languageOf } from '../language/languages';
import type { Services } from '../services';
import { answer } from './answer';
import { CAMPAIGN_RESULT, COMPLIANCE, COUNT_RESULTS, PAST, PROOF, REPORT } from './replies';

const ID_WITH_COMMA = 37;

const period = {
  from: field.date('from').required(),
  to: field
    .date('to')
    .required()
    .test('order', phrase('The first day must not be after the last'), (to, { parent }) => !(parent.from > to)),
  rows: field.choice('rows', ROWS_WANTED),
};
const ofPlans = { template: field.text('template'), kind: field.text('kind', 300) };
const before = field.date('before').required();

/** Each member is given only what they may see. */
const SCHEMAS: Record<QuestionName, FastifySchema> = {
  record: {
    summary: "One record's whole history, or its details",
    access: ROLES,
    reply: PAST,
    querystring: object({
      entity: field.choice('entity', PAST_SUBJECTS).required(),
      id: field.id('id').required(),
      with: field.choice('with', ['answers']),
    }),
  },
  records: {
    summary: 'Records that devices may have dropped, by id',
    access: ROLES,
    reply: PAST,
    querystring: object({ ids: field.text('ids', MOST_IDS_ASKED * ID_WITH_COMMA).required() }),
  },
  orders: {
    summary: 'The latest orders closed before a day that match',
    access: ROLES,
    reply: PAST,
    querystring: object({
      before,
      search: field.text('search', 300),
      status: field.text('status'),
      priority: field.text('priority'),
      unit: field.text('unit'),
      type: field.text('type'),
      assignee: field.text('assignee'),
    }),
  },
  locations: {
    summary: 'The latest odometer readings with a place before a day',
    access: ROLES,
    reply: PAST,
    querystring: object({ before }),
  },
  counts: { summary: "Each count's result", access: ROLES, reply: COUNT_RESULTS, querystring: object({}) },
  campaign: {
    summary: "A campaign's combined result",
    access: OFFICE,
    reply: CAMPAIGN_RESULT,
    querystring: object({ id: field.id('id').required() }),
  },
  report: {
    summary: 'A report over any period',
    access: OFFICE,
    reply: REPORT,
    querystring: object({
      kind: field.choice('kind', REPORT_KINDS).required(),
      ...period,
      unitId: field.text('unitId'),
      userId: field.text('userId'),
    }),
  },
  compliance: {
    summary: 'Compliance over any period',
    access: OFFICE,
    reply: COMPLIANCE,
    querystring: object({
      ...period,
      unit: field.text('unit'),
      person: field.text('person'),
      ...ofPlans,
      contract: field.text('contract'),
    }),
  },
  proof: {
    summary: "A building's proof of maintenance over any period",
    access: OFFICE,
    reply: PROOF,
    querystring: object({ ...period, unit: field.id('unit').required(), ...ofPlans }),
  },
};

export function historyRoutes(app: Api, services: Services): void {
  for (const name of Object.keys(SCHEMAS) as QuestionName[]) {
    app.get(`/history/${name}`, { schema: SCHEMAS[name] }, async (request, reply) => {
      const actor = memberOf(request);
      const query = request.query as HistoryQuery<QuestionName>;
      const text = await answer(services, { name, query, actor, locale: languageOf(request).locale });
      return reply.type('application/json; charset=utf-8').send(text);
    });
  }
}
