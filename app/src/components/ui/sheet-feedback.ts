import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';

/** The toast and the dialog, which must be drawn inside whichever sheet is on top: nothing else can lie over it. */
export interface SheetFeedback {
  topSheet: string | undefined;
  /** Gives the function that takes the sheet out again. */
  addSheet: (id: string) => () => void;
  content: ReactNode;
  /** Set while `content` holds a question. */
  backOut: (() => void) | undefined;
}

export const SheetFeedbackContext = createContext<SheetFeedback | null>(null);

/** Gives the feedback to the calling sheet for as long as it is on top. */
export function useSheetFeedback(): SheetFeedback | undefined {
  const id = useId();
  const feedback = useContext(SheetFeedbackContext);
  const addSheet = feedback?.addSheet;
  useLayoutEffect(() => addSheet?.(id), [addSheet, id]);
  return feedback?.topSheet === id ? feedback : undefined;
}
