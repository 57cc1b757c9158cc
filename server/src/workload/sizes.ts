import type { AnyRecord } from '@fmm/core';

export function valuesIn(value: unknown): number {
  if (typeof value !== 'object' || value === null) return 1;
  return (Array.isArray(value) ? value : Object.values(value)).reduce<number>((sum, each) => sum + valuesIn(each), 1);
}

const BYTES_IN_A_PLAIN_RECORD = 1000;
// Ids and times, which are most of all texts, have a byte to a character.
const SHORT_TEXT = 40;
const lengths = new WeakMap<object, number>();

function bytesOf(value: unknown): number {
  if (typeof value === 'string') return value.length > SHORT_TEXT ? Buffer.byteLength(value) : value.length;
  if (typeof value !== 'object' || value === null) return 0;
  if (!lengths.has(value)) lengths.set(value, Buffer.byteLength(JSON.stringify(value)));
  return lengths.get(value) as number;
}

export function textBytesIn(row: object): number {
  let length = 0;
  for (const field in row) length += bytesOf((row as Record<string, unknown>)[field]);
  return length;
}

/** How many plain records this one is as large as. */
export const bulkOf = (record: AnyRecord): number => 1 + Math.floor(textBytesIn(record) / BYTES_IN_A_PLAIN_RECORD);
