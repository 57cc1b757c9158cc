import type { Question } from '../../context/FeedbackContext';

export const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  confirm: 'Discard',
  danger: true,
};
