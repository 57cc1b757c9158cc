import { byEntity, RECORD } from '../openapi/records';
import { having, listOf, mapOf, named, number, orNull, text, whole } from '../openapi/shapes';

const figure = having({ label: text, value: number, text });
const score = having({
  name: text,
  due: whole,
  onTime: whole,
  late: whole,
  skipped: whole,
  missed: whole,
  overdue: whole,
});

export const PAST = named('Past', having({ records: byEntity(RECORD), leftOut: whole }));

export const COUNT_RESULTS = named(
  'CountResults',
  having({
    results: mapOf(having({ expected: whole, found: whole, missing: whole })),
  }),
);

export const CAMPAIGN_RESULT = named(
  'CampaignResult',
  having({
    totals: having({ found: whole, elsewhere: whole, missing: whole, toFind: whole, unknown: whole }),
    units: listOf(having({ id: text, progress: text, found: whole, missing: whole })),
    lines: listOf(having({ outcome: text, assetId: orNull(text), unitId: text, countId: text })),
  }),
);

export const REPORT = named(
  'Report',
  having({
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
);

export const COMPLIANCE = named(
  'Compliance',
  having({
    total: score,
    months: listOf(score),
    units: listOf(score),
    people: listOf(score),
    shortfalls: listOf(having({ planId: text, dueOn: text, result: text })),
  }),
);

export const PROOF = named('Proof', having({ totals: having({ score }), tables: listOf(having({ title: text })) }));
