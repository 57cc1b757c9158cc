import {
  field,
  MOST_IDS_ASKED,
  OFFICE,
  PAST_SUBJECTS,
  phrase,
  REPORT_KINDS,
  ROWS_WANTED,
  type HistoryQuery,
  type QuestionName,
  type Role,
} from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import { object, type AnyObjectSchema } from 'yup';
import { memberOf } from '../http/authentication';
import { validated } from '../http/errors';
import { languageOf } from '../language/languages';
import type { Services } from '../services';
import { answer } from './answer';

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

/** Those without `roles` are for every member, who is given only what they may see. */
export const HISTORY_ROUTES: Record<QuestionName, { query: AnyObjectSchema; roles?: readonly Role[] }> = {
  record: {
    query: object({
      entity: field.choice('entity', PAST_SUBJECTS).required(),
      id: field.id('id').required(),
      with: field.choice('with', ['answers']),
    }),
  },
  records: { query: object({ ids: field.text('ids', MOST_IDS_ASKED * ID_WITH_COMMA).required() }) },
  orders: {
    query: object({
      before,
      search: field.text('search', 300),
      status: field.text('status'),
      priority: field.text('priority'),
      unit: field.text('unit'),
      type: field.text('type'),
      assignee: field.text('assignee'),
    }),
  },
  locations: { query: object({ before }) },
  counts: { query: object({}) },
  campaign: { roles: OFFICE, query: object({ id: field.id('id').required() }) },
  report: {
    roles: OFFICE,
    query: object({
      kind: field.choice('kind', REPORT_KINDS).required(),
      ...period,
      unitId: field.text('unitId'),
      userId: field.text('userId'),
    }),
  },
  compliance: {
    roles: OFFICE,
    query: object({
      ...period,
      unit: field.text('unit'),
      person: field.text('person'),
      ...ofPlans,
      contract: field.text('contract'),
    }),
  },
  proof: { roles: OFFICE, query: object({ ...period, unit: field.id('unit').required(), ...ofPlans }) },
};

export function historyRoutes(app: FastifyInstance, services: Services): void {
  for (const name of Object.keys(HISTORY_ROUTES) as QuestionName[]) {
    const { query: schema, roles } = HISTORY_ROUTES[name];
    app.get(`/history/${name}`, async (request, reply) => {
      const actor = memberOf(request, roles);
      const query = validated(schema, request.query) as HistoryQuery<QuestionName>;
      const text = await answer(services, { name, query, actor, locale: languageOf(request).locale });
      return reply.type('application/json; charset=utf-8').send(text);
    });
  }
}
