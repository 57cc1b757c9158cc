/**
 * Thrown by a command to turn an op down; nothing that it wrote is kept. It is not an Error,
 * because refusals are everyday answers and a stack trace for each would slow a batch.
 */
export class Refusal {
  constructor(
    readonly result: 'rejected' | 'conflict',
    readonly reason: string,
  ) {}
}

export function reject(reason: string): never {
  throw new Refusal('rejected', reason);
}

/** For an op that was right when it was made, but that someone else's change has overtaken. */
export function conflict(reason: string): never {
  throw new Refusal('conflict', reason);
}
