import type { CalendarDate } from '../values/dates';

/** A value within a message. Dates and money stay data until the reader's locale is known. */
export type Param = string | number | Message | { date: CalendarDate } | { cents: number; currency: string };

export type Params = Readonly<Record<string, Param>>;

/** Words that are not in any language yet. They may be stored and sent, and `t` puts them into the reader's. */
export type Message = {
  /** Its key in the catalogues. */
  readonly code: string;
  /** Its English, in ICU syntax. */
  readonly text: string;
  readonly params?: Params;
};

// In ICU syntax every brace leads from text into an argument, or from an argument into text.
type AfterClosings<Text, InArgument> = Text extends `${string}}${infer Rest}`
  ? AfterClosings<Rest, InArgument extends true ? false : true>
  : InArgument;

type LeadingName<Text> = Text extends `${infer Argument}}${string}`
  ? Argument extends `${infer Name},${string}`
    ? Name
    : Argument
  : never;

type NamesIn<Text, InArgument = false, Names = never> = Text extends `${infer Before}{${infer Rest}`
  ? AfterClosings<Before, InArgument> extends true
    ? NamesIn<Rest, false, Names>
    : NamesIn<Rest, true, Names | LeadingName<Rest>>
  : Names;

/** Text that is written out in the source, where extraction finds it. Users' text can't pass for it. */
export type Written<Text extends string> = string extends Text ? never : Text;

/** Exactly the parameters that the text names. */
export type ParamsOf<Text> = [NamesIn<Text>] extends [never] ? [] : [params: Record<NamesIn<Text> & string, Param>];

/** A message that is known by its English: a label in a table of names, for instance. */
export const phrase = <Text extends string>(text: Written<Text>, ...[params]: ParamsOf<Text>): Message => ({
  code: text,
  text,
  params,
});

/** A message with a lasting code: one that is stored or sent, or whose English has several meanings. */
export const coded = <Text extends string>(
  code: string,
  text: Written<Text>,
  ...[params]: ParamsOf<Text>
): Message => ({
  code,
  text,
  params,
});

export const isMessage = (value: unknown): value is Message =>
  typeof value === 'object' && value !== null && 'code' in value && 'text' in value;
