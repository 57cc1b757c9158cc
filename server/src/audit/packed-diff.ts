import type { AuditEntry, FieldChange } from '@fmm/core';

type Told = Pick<AuditEntry, 'diff' | 'userId' | 'at'>;

/**
 * A diff as it is stored. Its shape, which thousands of entries share, names each side of each field in turn:
 * `status.from status.to doneAt.to.at`. A third part says that the value is the entry's own `at` or `userId`.
 * The other values are in a JSON list. Stored entries can't be rewritten, so this may only ever be added to.
 */
export interface PackedDiff {
  shape: string;
  values: string;
}

export function packDiff({ diff, userId, at }: Told): PackedDiff {
  const places: string[] = [];
  const values: unknown[] = [];
  for (const field in diff) {
    const change = diff[field] as Record<string, unknown>;
    for (const side in change) {
      const value = change[side];
      if (value === undefined) continue;
      const own = value === at ? '.at' : value === userId ? '.userId' : '';
      places.push(`${field}.${side}${own}`);
      if (!own) values.push(value);
    }
  }
  return { shape: places.join(' '), values: JSON.stringify(values) };
}

export function unpackDiff({ shape, values }: PackedDiff, entry: Omit<Told, 'diff'>): Told['diff'] {
  const left = JSON.parse(values) as unknown[];
  const diff: Record<string, Record<string, unknown>> = {};
  for (const place of shape ? shape.split(' ') : []) {
    const [field, side, own] = place.split('.') as [string, keyof FieldChange, (keyof typeof entry)?];
    (diff[field] ??= {})[side] = own ? entry[own] : left.shift();
  }
  return diff;
}
