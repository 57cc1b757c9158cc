import { inEnglish, type Actor, type Message } from '@fmm/core';
import type { Database } from '../storage/database';
import type { Schema } from '../storage/schema';
import { numberTerms, termOf } from '../storage/terms';
import type { Answer, DatedOp } from './run-batch';

const PLAIN_APPLIED = '{"result":"applied"}';

const inCode = ({ code, params }: Message) => ({ code, params });

export const refusal = (result: 'rejected' | 'conflict', why: Message): Answer => ({
  result,
  reason: inEnglish(why),
  ...inCode(why),
});

export const acceptance = (notice: Message | undefined): Answer =>
  notice ? { result: 'applied', notice: inEnglish(notice), ...inCode(notice) } : { result: 'applied' };

/** What those of these ops that have come before were told. */
export async function earlierAnswers(
  { db, engine, statements }: Database,
  author: Actor,
  ops: readonly DatedOp[],
): Promise<Map<string, Answer>> {
  const opIds = ops.map(({ op }) => op.opId);
  const rows = await statements.run(db, 'answers', [author.orgId, author.id, engine.asList(opIds)], () =>
    db
      .selectFrom('answeredOp')
      .select(['opId', 'answer'])
      .where('userTerm', '=', termOf(db, author.orgId, author.id))
      .where(engine.isAnyOf('opId', opIds)),
  );
  return new Map(rows.map(({ opId, answer }) => [opId, JSON.parse(answer ?? PLAIN_APPLIED) as Answer]));
}

export async function answerRows(
  database: Database,
  author: Actor,
  answers: [opId: string, told: Answer][],
): Promise<Schema['answeredOp'][]> {
  if (answers.length === 0) return [];
  const term = await numberTerms(database, author.orgId, [author.id]);
  return answers.map(([opId, told]) => {
    const answer = JSON.stringify(told);
    return { userTerm: term(author.id), opId, answer: answer === PLAIN_APPLIED ? null : answer };
  });
}
