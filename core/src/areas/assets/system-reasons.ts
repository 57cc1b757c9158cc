import { coded, type Message } from '../../language/message';
import { inEnglish } from '../../language/translate';
import * as field from '../../values/fields';

const SYSTEM_REASONS = {
  returned: coded('reason.returnedFromLoan', 'Returned from loan'),
  counted: coded('reason.foundInACount', 'Found in a count'),
  imported: coded('reason.imported', 'Imported from a spreadsheet'),
};

const byCode = new Map(Object.values(SYSTEM_REASONS).map((message) => [message.code, message]));

/** Says that the app filled in an op's reason, so that each reader gets it in their language. */
export const reasonCodeField = field.choice('reasonCode', [...byCode.keys()]);

/** The fields of a payload whose reason nobody typed. */
export const systemReason = (name: keyof typeof SYSTEM_REASONS) => ({
  reason: inEnglish(SYSTEM_REASONS[name]),
  reasonCode: SYSTEM_REASONS[name].code,
});

/** A refused op keeps its code when it is edited, so the code counts only while the words are still the app's. */
export function reasonGiven(typed: string, code: string | undefined): string | Message {
  const message = byCode.get(code ?? '');
  return message?.text === typed ? message : typed.trim();
}
