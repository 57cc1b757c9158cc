import { t } from '@fmm/core';
import type { Question } from '../../context/FeedbackContext';

export const discardQuestion = (): Question => ({
  title: t('Discard your changes?'),
  message: t('What you typed has not been saved.'),
  confirm: t('Discard'),
  danger: true,
});
