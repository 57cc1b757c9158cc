/** "00123 · Hill School · Room 4", without the parts that are missing. */
export const dotted = (...parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
