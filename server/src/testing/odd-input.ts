import { ENTITIES, type Reader } from '@fmm/core';
import fc from 'fast-check';
import { v7 as newId } from 'uuid';
import type { JsonSchema } from '../openapi/json-schema';

const ODD_TEXTS = [
  ...['', ' ', '\0', '\ud800', '\u202e\u2028', '😀'.repeat(30), "'; drop table asset; --", '%_\\', '../../x', '=1+1'],
  ...['__proto__', 'constructor', 'toString', '${path}', '<script>', 'NaN', '-1', '1e999', 'x'.repeat(6000)],
  ...['2027-02-31', '0000-00-00', '9999-12-31', '+275760-09-13T00:00:00.000Z', '2027-01-01T25:61:00Z'],
  '00000000-0000-0000-0000-000000000000',
];
const ODD_VALUES: unknown[] = [
  ...ODD_TEXTS,
  ...[null, true, false, 0, -1, 1.5, 1e-300, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[[], [null], [[]], [{}], ['a', 1], Array.from({ length: 1500 }, () => 0)],
  ...[{}, { length: 1e9 }, { toString: 1, valueOf: 1 }, { id: null }],
];
const DATES = ['1900-01-01', '1970-01-01', '2024-02-29', '2026-12-31', '2027-01-31', '2099-12-31', '2199-12-31'];

/** Seeded input made from the API's own description: mostly right, so that it gets past the schemas and into the rules. */
export class OddInput {
  private readonly dice: IterableIterator<number>;

  constructor(
    seed: number,
    private readonly records: Reader,
  ) {
    this.dice = fc.sample(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat()))), {
      seed,
      numRuns: 1,
    })[0] as fc.Stream<number>;
  }

  pick<T>(options: readonly T[]): T {
    return options[this.roll(options.length)] as T;
  }

  oneIn(times: number): boolean {
    return this.roll(times) === 0;
  }

  oddText(): string {
    return this.pick(ODD_TEXTS);
  }

  oddValue(): unknown {
    return this.pick(ODD_VALUES);
  }

  /** Mostly a record of the kind that the name suggests, and now and then one of any kind or none. */
  idFor(name: string): string {
    const word = name
      .toLowerCase()
      .replace(/ids?$/, '')
      .replace('assignee', 'user')
      .replace(/^(from|to|after|covers|source)/, '');
    const likely = ENTITIES.filter((entity) => entity.toLowerCase().endsWith(word));
    const targets = ['asset', 'equipment', 'vehicle'] as const;
    const entity = this.pick(this.oneIn(12) ? ENTITIES : likely.length > 0 ? likely : targets);
    return this.pick(this.records.all(entity) as readonly { id: string }[])?.id ?? newId();
  }

  /** A value that the schema allows, often at its very edge. */
  allowed(schema: JsonSchema, name = ''): unknown {
    const { properties, required = [], items, minimum = 0, maximum = 1000, maxLength = 20 } = schema;
    const [type, alternative] = [schema.type ?? 'string'].flat();
    if (alternative === 'null' && this.oneIn(6)) return null;
    if (type === 'null') return this.allowed({ ...schema, type: [alternative ?? 'string', type] }, name);
    if (schema.enum) return this.pick(schema.enum);
    if (type === 'boolean') return this.oneIn(2);
    if (type === 'array') return Array.from({ length: this.roll(4) }, () => this.allowed(items ?? {}, name));
    if (type === 'object') {
      const given = Object.entries(properties ?? {}).filter(([key]) => required.includes(key) || this.oneIn(4));
      return Object.fromEntries(given.map(([key, inner]) => [key, this.allowed(inner, key)]));
    }
    if (type !== 'string') return this.pick([minimum, maximum, 1, 2, 30, 60_000]);
    if (schema.format === 'date' || schema.anyOf) return this.pick([...DATES, new Date().toISOString().slice(0, 10)]);
    if (/Ids?$|^id$/.test(name) && schema.pattern) return this.idFor(name);
    if (/email/i.test(name)) return `person${this.roll(1000)}@example.org`;
    return this.pick([
      `Text ${this.roll(1e6)}`,
      `Text ${this.roll(1e6)}`,
      '\ufdfa'.repeat(maxLength as number),
      this.oddText(),
    ]);
  }

  /** The value with one part of it, at any depth, replaced or added. */
  spoilt(value: unknown): unknown {
    if (typeof value !== 'object' || value === null || this.oneIn(8)) return this.oddValue();
    const copy = (Array.isArray(value) ? [...value] : { ...value }) as Record<string, unknown>;
    const key = this.pick([...Object.keys(copy), Array.isArray(value) ? '0' : 'surplus']);
    copy[key] = this.spoilt(copy[key]);
    return copy;
  }

  private roll(sides: number): number {
    return (this.dice.next().value as number) % sides;
  }
}
