import { coded, type Actor, type HistoryAnswer, type HistoryQuery, type QuestionName } from '@fmm/core';
import { HttpError } from '../http/errors';
import { languageFor } from '../language/languages';
import type { Services } from '../services';
import { Effort, TooMuchWork, type Allowance } from '../workload/effort';
import { longRead } from '../workload/long-read';
import { campaign } from './campaign';
import { compliance, counts, report } from './figures';
import { PastReader } from './past-reader';
import { proof } from './proof';
import { locations, orders, record, records } from './records';

type Answers = {
  [Name in QuestionName]: (past: PastReader, query: HistoryQuery<Name>) => Promise<HistoryAnswer<Name>>;
};

const ANSWERS: Answers = { record, records, orders, locations, counts, campaign, report, compliance, proof };

export interface Question<Name extends QuestionName = QuestionName> {
  name: Name;
  query: HistoryQuery<Name>;
  actor: Actor;
  locale: string;
}

/** The answer as JSON, or undefined if it is more work than is allowed. */
export async function historyText<Name extends QuestionName>(
  services: Services,
  { name, query, actor, locale, allowance }: Question<Name> & { allowance: Allowance },
): Promise<string | undefined> {
  const past = new PastReader(services, actor, languageFor(locale), new Effort(allowance));
  try {
    return JSON.stringify(await ANSWERS[name](past, query));
  } catch (error) {
    if (error instanceof TooMuchWork) return undefined;
    throw error;
  }
}

/** A small question is answered in place. A large one goes to a side process of its own, so no sync waits for it. */
export async function answer(services: Services, question: Question): Promise<string> {
  const { reporting, bounds } = services.workload;
  const { orgId } = question.actor;
  const aside = () => reporting.run(services, 'historyText', { ...question, allowance: bounds.report });
  const text =
    (await historyText(services, { ...question, allowance: bounds.reportInPlace })) ??
    (await longRead(services, orgId, () => reporting.rota.take(orgId, aside)));
  if (text !== undefined) return text;
  throw new HttpError(
    413,
    'too_big',
    coded('history.tooMuch', 'That is too much to work out at once. Ask for less, such as a shorter period.'),
  );
}
