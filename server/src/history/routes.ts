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
import { RECORDS } from '../openapi/records';
import { having, mapOf, meaning, named, typed, whole } from '../openapi/shapes';
import type { Services } from '../services';
import { answer } from './answer';

const ID_WITH_COMMA = 37;

const PAST = named(
  'Past',
  having({ records: RECORDS, leftOut: meaning(whole, 'How many more there are, where only the latest were sent.') }),
);

const period = {
  from: field.date('from').required(),
  to: field
    .date('to')
    .required()
    .test('order', phrase('The first day must not be after the last'), (to, { parent }) => !(parent.from > to)),
  rows: field
    .choice('rows', ROWS_WANTED)
    .meta({ description: '`first`, the default, gives 1,010 rows of each list, and of a proof only its totals.' }),
};
const ofPlans = {
  template: field.text('template').meta({ description: "A template's id." }),
  kind: field
    .text('kind', 300)
    .meta({ description: "The category of the machine's asset, `vehicle`, or `equipment` for one that is no asset." }),
};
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
      with: field
        .choice('with', ['answers'])
        .meta({ description: "Gives a machine's services with their checklist answers." }),
    }),
  },
  records: {
    summary: 'Records that devices may have dropped, by id',
    access: ROLES,
    reply: PAST,
    querystring: object({
      ids: field
        .text('ids', MOST_IDS_ASKED * ID_WITH_COMMA)
        .required()
        .meta({ description: 'Joined with commas.' }),
    }),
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
      assignee: field.text('assignee').meta({ description: "A user's id, or `nobody`." }),
    }),
  },
  locations: {
    summary: 'The latest odometer readings with a place before a day',
    access: ROLES,
    reply: PAST,
    querystring: object({ before }),
  },
  counts: {
    summary: "Each count's result",
    description: "By the count's id.",
    access: ROLES,
    reply: named('CountResults', having({ results: mapOf(typed('CountResult')) })),
    querystring: object({}),
  },
  campaign: {
    summary: "A campaign's combined result",
    access: OFFICE,
    reply: typed('CampaignResult'),
    querystring: object({ id: field.id('id').required() }),
  },
  report: {
    summary: 'A report over any period',
    description: "Both days count, in the organisation's time zone. It answers 413 past about 1,200,000 records.",
    access: OFFICE,
    reply: typed('SentReport'),
    querystring: object({
      kind: field.choice('kind', REPORT_KINDS).required(),
      ...period,
      unitId: field.text('unitId'),
      userId: field.text('userId').meta({ description: 'Only the movement log narrows by person.' }),
    }),
  },
  compliance: {
    summary: 'Compliance over any period',
    description:
      'How much of the preventive work that was due in the period was done on time. It answers 413 past about 1,200,000 records.',
    access: OFFICE,
    reply: typed('Compliance'),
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
    reply: typed('Proof'),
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
