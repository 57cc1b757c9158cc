import {
  inChunks,
  MOST_IDS_ASKED,
  spokenLanguage,
  type HistoryAnswer,
  type HistoryQuery,
  type Past,
  type QuestionName,
} from '@fmm/core';
import { api } from './api';

// A report over many years may wait for others, and sends nothing until it is done.
const PATIENCE_MS = { report: 120_000, compliance: 120_000, proof: 120_000, orders: 60_000 } as Partial<
  Record<QuestionName, number>
>;

export const askHistory = <Name extends QuestionName>(
  name: Name,
  query: HistoryQuery<Name>,
  { locale } = spokenLanguage(),
): Promise<HistoryAnswer<Name>> =>
  api(
    { url: `/history/${name}`, params: query, headers: { 'accept-language': locale } },
    { patienceMs: PATIENCE_MS[name] },
  );

export async function fetchRecords(ids: readonly string[]): Promise<Past[]> {
  const answers: Past[] = [];
  for (const some of inChunks(ids, MOST_IDS_ASKED)) answers.push(await askHistory('records', { ids: some.join() }));
  return answers;
}
