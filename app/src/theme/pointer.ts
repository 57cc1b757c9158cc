import { TARGET } from './metrics';

/** The height of a line in a menu. */
export const MENU_LINE: number = TARGET;

/** The height of a table's row, and of the controls around it. */
export const TABLE_LINE: number = TARGET;
