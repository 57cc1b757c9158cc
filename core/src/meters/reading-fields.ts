import * as field from '../values/fields';

export const hoursField = (label: string) => field.decimal(label, 0, 9_999_999);

export const kmField = (label: string) => field.whole(label, 0, 9_999_999);
