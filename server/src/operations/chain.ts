import type { Instant } from '@fmm/core';
import { dirname } from 'node:path';
import { SetupError } from '../settings';
import { readBackupFile, rowsInBackupFile, type Manifest, type StoredFile } from './backup-file';
import { keyIn, type ChangedRows } from './changed-rows';
import { partsOf, type Part } from './parts';
import type { TableRows } from './table-copy';

export const THE_END = '9999';

/** A backup, and the changes that follow it up to some time. */
export class Chain {
  /** The moment that the chain gives. Like `files`, it is known after `check`. */
  reachesAt: Instant;
  readonly files = new Map<string, StoredFile>();
  private readonly parts: Part[];
  /** For each changed table, the number of the piece that has the last word on each row. */
  private readonly changed = new Map<string, { key: string[]; lastPiece: Map<string, number> }>();

  constructor(
    readonly path: string,
    private readonly dataKey: Buffer,
    readonly manifest: Manifest,
    /** Without it, the chain is the backup alone. */
    private readonly until?: Instant,
  ) {
    const { mark, madeAt, files } = manifest;
    this.reachesAt = madeAt;
    this.parts = mark && until ? partsOf(dirname(path), mark.history).filter(({ to }) => to > mark.position) : [];
    for (const file of files) this.files.set(file.path, file);
  }

  /** Reads every change, and throws if any is damaged or missing. Only keys are kept, and only if `toRestore`. */
  async check({ toRestore = false } = {}): Promise<this> {
    let piece = 0;
    for await (const { table, key, rows, gone } of this.changes()) {
      if (!toRestore) continue;
      const ofTable = this.changed.get(table) ?? { key, lastPiece: new Map<string, number>() };
      this.changed.set(table, ofTable);
      for (const row of rows) ofTable.lastPiece.set(keyIn(row, key), piece);
      for (const values of gone) ofTable.lastPiece.set(JSON.stringify(values), piece);
      piece++;
    }
    return this;
  }

  /** Each row once, as it stood at the end. Only inserting is then needed, so no constraint meets a state between two. */
  async *rows(): AsyncGenerator<TableRows> {
    const lastSaidIn = (piece: number | undefined, { table, rows }: TableRows): TableRows => {
      const changed = this.changed.get(table);
      return { table, rows: rows.filter((row) => changed?.lastPiece.get(keyIn(row, changed.key)) === piece) };
    };
    for await (const stored of rowsInBackupFile(this.path, this.dataKey)) yield lastSaidIn(undefined, stored);
    let piece = 0;
    for await (const changed of this.changes()) yield lastSaidIn(piece++, changed);
  }

  private async *changes(): AsyncGenerator<ChangedRows> {
    const { until = THE_END, manifest } = this;
    let [position, at] = [manifest.mark?.position ?? 0, manifest.madeAt];
    for (const part of this.parts) {
      if (part.to <= position) continue;
      if (part.at > until) break;
      const whole = at;
      let [taking, ended] = [false, false];
      try {
        for await (const line of readBackupFile(part.path, this.dataKey)) {
          if ('files' in line) {
            if (line.mark?.history !== part.history) throw new SetupError(`${part.path} is not of this installation.`);
            for (const file of line.files) this.files.set(file.path, file);
          } else if ('table' in line) {
            if (taking) yield line as ChangedRows;
          } else {
            ended ||= line.to > position && line.at > until;
            taking = !ended && line.to > position;
            if (taking && line.from > position) throw new SetupError(`Changes are missing before ${part.path}.`);
            if (taking) [position, at] = [line.to, line.at > at ? line.at : at];
          }
        }
      } catch (error) {
        if (!(error instanceof SetupError)) throw error;
        throw new SetupError(`${error.message} What came before it is whole: "restore --until ${whole}" gives that.`);
      }
      if (ended) break;
    }
    this.reachesAt = at;
  }
}
