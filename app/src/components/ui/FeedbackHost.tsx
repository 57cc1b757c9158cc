import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { AskingContext, FeedbackContext, type Feedback, type Question } from '../../context/FeedbackContext';
import { Dialog } from './Dialog';
import { Toast, type ToastContent } from './Toast';

/** Shows the app's one toast and one dialog. Native alerts do nothing on the web. */
export function FeedbackHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent>();
  const [dialog, setDialog] = useState<{ question: Question; answer: (text: string | null) => void }>();
  const feedback = useMemo((): Feedback => {
    const ask = (question: Question) => new Promise<string | null>((answer) => setDialog({ question, answer }));
    return {
      toast: (message, options) => setToast({ message, ...options }),
      confirm: async (question) => (await ask(question)) !== null,
      ask,
    };
  }, []);
  const hideToast = useCallback(() => setToast(undefined), []);
  const close = (text: string | null) => {
    setDialog(undefined);
    dialog?.answer(text);
  };
  return (
    <FeedbackContext value={feedback}>
      <AskingContext value={!!dialog}>{children}</AskingContext>
      {toast && <Toast content={toast} onGone={hideToast} />}
      {dialog && <Dialog key={dialog.question.title} question={dialog.question} onAnswer={close} />}
    </FeedbackContext>
  );
}
