/** A phone has no tab to close or reload. */
export const useUnloadWarning = (_active: boolean): void => undefined;
