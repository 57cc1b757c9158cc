export { answerText, isOutsideLimits, limitsText, numberAnswer, textAnswer, type AnswerValue } from './answers';
export * from './model';
export * from './order-checklist';
export * from './steps';
