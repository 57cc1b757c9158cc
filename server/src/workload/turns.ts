/** Runs work one at a time for each key, in the order of asking. */
export class Turns {
  private readonly last = new Map<string, Promise<unknown>>();

  take<T>(key: string, work: () => Promise<T>): Promise<T> {
    const result = this.last.get(key)?.then(work) ?? work();
    const forget = () => this.last.get(key) === done && this.last.delete(key);
    const done: Promise<unknown> = result.then(forget, forget);
    this.last.set(key, done);
    return result;
  }
}

/** Runs work one at a time, and goes round the keys, so that one with much waiting delays another by one job. */
export class Rota {
  private readonly ofKey = new Turns();
  private readonly ofAll = new Turns();

  take<T>(key: string, work: () => Promise<T>): Promise<T> {
    return this.ofKey.take(key, () => this.ofAll.take('', work));
  }
}
