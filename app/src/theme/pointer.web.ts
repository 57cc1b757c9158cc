import { TARGET } from './metrics';

// A mouse needs less room than a thumb.
export const MENU_LINE: number = matchMedia('(any-pointer: coarse)').matches ? TARGET : 30;
