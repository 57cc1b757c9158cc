import type { Message, Params, ParamsOf, Written } from '../language/message';

/**
 * Thrown by a command to turn an op down; nothing that it wrote is kept. It is not an Error,
 * because refusals are everyday answers and a stack trace for each would slow a batch.
 */
export class Refusal {
  constructor(
    readonly result: 'rejected' | 'conflict',
    readonly reason: Message,
  ) {}
}

interface Refuse {
  (reason: Message): never;
  <Text extends string>(code: string, text: Written<Text>, ...params: ParamsOf<Text>): never;
}

const refusing =
  (result: Refusal['result']): Refuse =>
  (reason: Message | string, text: string = '', params?: Params) => {
    throw new Refusal(result, typeof reason === 'string' ? { code: reason, text, params } : reason);
  };

export const reject: Refuse = refusing('rejected');

/** For an op that was right when it was made, but that someone else's change has overtaken. */
export const conflict: Refuse = refusing('conflict');
