export const SEARCH_SHORTCUT: string | undefined = undefined;

/** A phone gives an app only the keys that are typed into a field. */
export const useSearchShortcut = (_open: () => void): void => undefined;
