import { createContext } from 'react';
import type { Action } from '../types/look';
import { useRequired } from './required';

export interface Question {
  title: string;
  message?: string;
  /** The button that goes ahead, named for what it does. */
  confirm: string;
  danger?: boolean;
  /** Another way on, such as opening Settings. It closes the dialog as backing out does. */
  alternative?: Action;
}

export interface TextQuestion extends Question {
  label: string;
  suggestions?: readonly string[];
  optional?: boolean;
}

export interface Feedback {
  toast(message: string, options?: { failure?: boolean; action?: Action }): void;
  confirm(question: Question): Promise<boolean>;
  /** Asks for a line of text, such as a reason. Gives null if the person backs out. */
  ask(question: TextQuestion): Promise<string | null>;
}

export const FeedbackContext = createContext<Feedback | null>(null);
export const useFeedback = (): Feedback => useRequired(FeedbackContext);

/** True while a dialog waits for an answer. */
export const AskingContext = createContext(false);
