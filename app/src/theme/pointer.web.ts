import { TARGET } from './metrics';

// A mouse needs less room than a thumb.
const byTouch = matchMedia('(any-pointer: coarse)').matches;

export const MENU_LINE: number = byTouch ? TARGET : 30;
export const TABLE_LINE: number = byTouch ? TARGET : 32;
