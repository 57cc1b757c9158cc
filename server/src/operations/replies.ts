import { flag, having, instant, named, orNull, text, whole } from '../openapi/shapes';

export const HEALTH = named('Health', having({ status: { const: 'ok' } }));

export const SERVER_HEALTH = named(
  'ServerHealth',
  having({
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
);
