import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AskingContext, FeedbackContext, type Feedback, type Question } from '../../context/FeedbackContext';
import { Dialog, DIALOG_IS_LAYER } from './Dialog';
import { Covered } from './Sheet';
import { SheetFeedbackContext } from './sheet-feedback';
import { Toast, type ToastContent } from './Toast';

function useToast() {
  const [toast, setToast] = useState<ToastContent>();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), toast.failure || toast.action ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [toast]);
  return [toast, setToast] as const;
}

function useOpenSheets() {
  const [sheets, setSheets] = useState<string[]>([]);
  const addSheet = useCallback((id: string) => {
    setSheets((open) => [...open, id]);
    return () => setSheets((open) => open.filter((each) => each !== id));
  }, []);
  return { topSheet: sheets.at(-1), addSheet };
}

/** Shows the app's one toast and one dialog, over any open sheet. Native alerts do nothing on the web. */
export function FeedbackHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useToast();
  const { topSheet, addSheet } = useOpenSheets();
  const [asked, setAsked] = useState<{ question: Question; answer: (text: string | null) => void }>();
  const feedback = useMemo((): Feedback => {
    const ask = (question: Question) => new Promise<string | null>((answer) => setAsked({ question, answer }));
    return {
      toast: (message, options) => setToast({ message, ...options }),
      confirm: async (question) => (await ask(question)) !== null,
      ask,
    };
  }, [setToast]);
  const close = (text: string | null) => {
    setAsked(undefined);
    asked?.answer(text);
  };
  const dialog = asked && <Dialog key={asked.question.title} question={asked.question} onAnswer={close} />;
  const backOut = DIALOG_IS_LAYER && asked ? () => close(null) : undefined;
  const content = (
    <>
      {DIALOG_IS_LAYER && dialog}
      {toast && <Toast content={toast} overSheet={!!(topSheet ?? asked)} onGone={() => setToast(undefined)} />}
    </>
  );
  return (
    <FeedbackContext value={feedback}>
      <SheetFeedbackContext value={{ topSheet, addSheet, content, backOut }}>
        <Covered when={!!backOut && !topSheet}>
          <AskingContext value={!!asked}>{children}</AskingContext>
        </Covered>
        {!topSheet && content}
        {!DIALOG_IS_LAYER && dialog}
      </SheetFeedbackContext>
    </FeedbackContext>
  );
}
