/** Text that is cleared is stored as empty, and text that is left out stays as it is. */
export const editedText = (typed: string | null | undefined): string | undefined =>
  typed === null ? '' : typed?.trim();
