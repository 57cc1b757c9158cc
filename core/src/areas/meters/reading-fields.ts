import * as field from '../../values/fields';

export const HIGHEST_READING = 9_999_999;

export const odometerField = field.whole('Odometer', 0, HIGHEST_READING);
