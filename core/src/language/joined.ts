import { coded, type Message } from './message';

type Optional<T> = T | false | null | undefined;

/** Whole sentences, one after another, as one message. Undefined if there are none. */
export function sentences(first: Message, ...others: Optional<Message>[]): Message;
export function sentences(...parts: Optional<Message>[]): Message | undefined;
export function sentences(...parts: Optional<Message>[]): Message | undefined {
  return parts.reduce<Message | undefined>(
    (first, second) =>
      first && second ? coded('words.sentences', '{first} {second}', { first, second }) : first || second || undefined,
    undefined,
  );
}

/** Messages and people's own text, each on a line of its own, as one message. */
export const lines = (top: Message, ...others: Optional<Message | string>[]): Message =>
  others.reduce<Message>(
    (first, second) => (second ? coded('words.lines', '{first}\n{second}', { first, second }) : first),
    top,
  );
