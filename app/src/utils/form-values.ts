/** A form's first values: these fields of a record, or of the defaults for a new one, and otherwise null. */
export const formValues = <Name extends string>(
  names: readonly Name[],
  from: Partial<Record<Name, unknown>>,
): Record<Name, unknown> =>
  Object.fromEntries(names.map((name) => [name, from[name] ?? null])) as Record<Name, unknown>;

/** The fields of a form that differ from where they started: an edit sends only these. */
export const changedFields = <T extends object>(initial: T, values: T): Partial<T> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof T]),
    ),
  ) as Partial<T>;
