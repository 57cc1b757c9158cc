import { IntlMessageFormat } from 'intl-messageformat';
import { formatMoney, longDate } from './formats';
import { ENGLISH, inLanguage, perLanguage, spokenLanguage } from './language';
import { isMessage, type Message, type Param, type Params, type ParamsOf, type Written } from './message';

const compiled = perLanguage(({ locale }, text) => new IntlMessageFormat(text, locale, undefined, { ignoreTag: true }));

function shown(value: Param): string | number {
  if (typeof value !== 'object') return value;
  if (isMessage(value)) return t(value);
  return 'date' in value ? longDate(value.date) : formatMoney(value.cents, value.currency);
}

function filled(text: string, params: Params | null | undefined): string {
  if (!params) return text;
  const values: Record<string, string | number> = {};
  for (const name in params) values[name] = shown(params[name] as Param);
  return compiled(text).format(values) as string;
}

function translation(code: string): string | undefined {
  const { catalogue } = spokenLanguage();
  return Object.hasOwn(catalogue, code) ? catalogue[code] : undefined;
}

/** The words in the language being spoken. Call it as they are shown, since the language can change. */
export function t(message: Message): string;
export function t<Text extends string>(text: Written<Text>, ...params: ParamsOf<Text>): string;
export function t(words: Message | string, params?: Params): string {
  if (typeof words === 'string') return filled(translation(words) || words, params);
  return filled(translation(words.code) || words.text, words.params);
}

export const inEnglish = (message: Message): string => inLanguage(ENGLISH, () => t(message));

/** Words that were stored or sent. Those with no code were typed by a person, or are from before codes, and stay as they are. */
export function retold(words: string, code: string | null | undefined, params: Params | null | undefined): string {
  const text = code && translation(code);
  if (!text) return words;
  try {
    return filled(text, params);
  } catch {
    // Another release stored it, with other parameters.
    return words;
  }
}
