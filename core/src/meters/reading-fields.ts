import * as field from '../values/fields';

export const HIGHEST_READING = 9_999_999;

export const kmField = (label: string) => field.whole(label, 0, HIGHEST_READING);
