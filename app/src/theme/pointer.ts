import { TARGET } from './metrics';

/** The height of a line in a menu. */
export const MENU_LINE: number = TARGET;
