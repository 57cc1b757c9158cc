import { ENTITIES, ROLES } from '@fmm/core';
import { ref, type JsonSchema } from './json-schema';

const text = { type: 'string' };
const whole = { type: 'integer' };
const flag = { type: 'boolean' };
const anyObject = { type: 'object' };
const instant = { type: 'string', format: 'date-time' };

const orNull = (schema: JsonSchema): JsonSchema => ({ anyOf: [schema, { type: 'null' }] });
const listOf = (items: JsonSchema): JsonSchema => ({ type: 'array', items });

const having = (always: Record<string, JsonSchema>, sometimes: Record<string, JsonSchema> = {}): JsonSchema => ({
  type: 'object',
  required: Object.keys(always),
  properties: { ...always, ...sometimes },
});

const byEntity = (item: JsonSchema): JsonSchema => ({
  type: 'object',
  propertyNames: { enum: ENTITIES },
  additionalProperties: listOf(item),
});

const mark = { epoch: text, position: whole, serverTime: instant };
const rowProblems = listOf(having({ row: whole, reason: text }));
const sheetAsRead = { sheet: orNull(text), headerRow: orNull(whole), columns: anyObject };
const invitations = listOf(having({ id: text, orgId: text, organisationName: text, role: { enum: [...ROLES] } }));
const figure = having({ label: text, value: { type: 'number' }, text });
const score = having({
  name: text,
  due: whole,
  onTime: whole,
  late: whole,
  skipped: whole,
  missed: whole,
  overdue: whole,
});
const membership = {
  user: having({ id: text, orgId: orNull(text), displayName: text, role: { enum: [...ROLES, null] } }),
  organisation: orNull(ref('Record')),
  invitations,
  closed: invitations,
  needsLink: flag,
  deactivatedIn: orNull(text),
  mayCreate: flag,
};

/** What the routes answer. Later releases may add fields. */
export const REPLIES = {
  Error: having({ error: having({ code: text, message: text }) }),
  Nothing: anyObject,
  Health: having({ status: { const: 'ok' } }),
  ServerInfo: having({ googleClientId: orNull(text) }),
  Record: {
    ...having({ id: text, orgId: text, version: whole, createdAt: instant, createdBy: text, updatedAt: instant }),
    description: "With the entity's own fields besides.",
  },
  Membership: having(membership, { unit: ref('Record') }),
  Session: having({ token: text, ...membership }),
  Sessions: having(
    {
      sessions: listOf(
        having({
          id: text,
          way: orNull(text),
          device: orNull(text),
          startedAt: orNull(instant),
          lastUsedAt: instant,
          current: flag,
        }),
      ),
    },
    { usesGoogle: flag },
  ),
  SignInLink: having({ code: text, link: text, expiresAt: instant }),
  InvitationMail: having({
    mail: { type: 'object', additionalProperties: { enum: ['waiting', 'sent', 'failed', 'refused'] } },
  }),
  PeopleImport: having({
    people: listOf(
      having({ row: whole, email: text, displayName: orNull(text), role: { enum: [...ROLES] }, unitIds: listOf(text) }),
    ),
    known: listOf(having({ row: whole, email: text })),
    problems: rowProblems,
    committed: flag,
  }),
  Page: having({
    changes: byEntity(ref('Record')),
    removed: byEntity(text),
    cursor: text,
    follows: orNull(text),
    more: flag,
    reset: flag,
    ...mark,
  }),
  Results: having({
    results: listOf(
      having(
        { opId: text, result: { enum: ['applied', 'conflict', 'rejected'] } },
        { reason: text, notice: text, code: text, params: { type: 'object' }, server: ref('Record') },
      ),
    ),
    ...mark,
  }),
  Upload: having({ id: text, fileKey: text, url: text }),
  Extraction: having(
    {
      lines: listOf(
        having(
          { description: text, qty: { type: 'number' }, unitPriceCents: whole, totalCents: whole },
          { problem: text },
        ),
      ),
      skipped: rowProblems,
      ...sheetAsRead,
    },
    { printedTotalCents: whole },
  ),
  Import: having({
    ...sheetAsRead,
    newUnits: listOf(text),
    created: whole,
    updated: whole,
    moved: whole,
    unchanged: whole,
    problems: rowProblems,
    questions: listOf(having({ option: text, message: text })),
  }),
  AuditPage: having({
    entries: listOf(
      having(
        { id: whole, userId: text, entity: text, entityId: text, action: text, diff: anyObject, at: instant },
        { partOf: text },
      ),
    ),
    cursor: orNull(text),
  }),
  Past: having({ records: byEntity(ref('Record')), leftOut: whole }),
  CountResults: having({
    results: { type: 'object', additionalProperties: having({ expected: whole, found: whole, missing: whole }) },
  }),
  CampaignResult: having({
    totals: having({ found: whole, elsewhere: whole, missing: whole, toFind: whole, unknown: whole }),
    units: listOf(having({ id: text, progress: text, found: whole, missing: whole })),
    lines: listOf(having({ outcome: text, assetId: orNull(text), unitId: text, countId: text })),
  }),
  Report: having({
    totals: listOf(figure),
    chart: having({ title: text, bars: listOf(figure) }),
    tables: listOf(
      having({
        title: text,
        columns: listOf(having({ title: text })),
        rows: listOf({ type: 'array' }),
        rowCount: whole,
      }),
    ),
  }),
  Compliance: having({
    total: score,
    months: listOf(score),
    units: listOf(score),
    people: listOf(score),
    shortfalls: listOf(having({ planId: text, dueOn: text, result: text })),
  }),
  Proof: having({ totals: having({ score }), tables: listOf(having({ title: text })) }),
  HolidayOffer: having({
    countries: listOf(having({ code: text, name: text })),
    states: listOf(having({ code: text, name: text })),
    holidays: listOf(having({ rule: text, isPublic: flag, days: listOf(having({ date: text, name: text })) })),
  }),
  FeedStatus: having({ feed: orNull(having({ scope: text, createdAt: instant })) }),
  FeedAddress: having({ path: text }),
  ServerHealth: having({
    database: { enum: ['embedded', 'postgresql'] },
    keyCopyConfirmedAt: orNull(instant),
    clockIsWrong: flag,
    lowOnSpace: flag,
    backups: orNull(
      having({
        lastGoodAt: orNull(instant),
        secondsBehind: orNull(whole),
        copyProblem: orNull(text),
        stale: flag,
        problem: orNull(text),
        onSameDisk: flag,
      }),
    ),
  }),
} satisfies Record<string, JsonSchema>;
