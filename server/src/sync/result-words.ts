import { inLanguage, retold, type Language, type Message, type OpResult } from '@fmm/core';

/** Why an op was refused, as a message again. A result holds the finished English, and not its pattern. */
export const reasonIn = ({ reason = '', code = '', params }: Omit<OpResult, 'opId'>): Message => ({
  code,
  text: '{english}',
  params: { ...params, english: reason },
});

/** Results are made and stored in English, whoever asked. */
export function resultsIn(language: Language, results: OpResult[]): OpResult[] {
  return inLanguage(language, () =>
    results.map((result) => {
      const { reason, notice, code, params } = result;
      if (reason) return { ...result, reason: retold(reason, code, params) };
      return notice ? { ...result, notice: retold(notice, code, params) } : result;
    }),
  );
}
