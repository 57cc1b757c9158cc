const LONGEST_PART = 40;

/** "ledger-Town-Hall-2027-01-31". A CSV file has nowhere else to say what it covers. */
export const exportName = (...parts: (string | undefined)[]): string =>
  parts
    .flatMap(
      (part) =>
        [...(part ?? '')]
          .slice(0, LONGEST_PART)
          .join('')
          .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
    )
    .join('-');
