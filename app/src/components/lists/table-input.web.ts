import type { KeyboardEvent, MouseEvent } from 'react';
import type { Role, View, ViewProps } from 'react-native';
import type { TableKeys } from './table-input';

const PAGE = 15;
const STEPS: Record<string, number> = {
  arrowdown: 1,
  arrowup: -1,
  pagedown: PAGE,
  pageup: -PAGE,
  end: Infinity,
  home: -Infinity,
};

export const CELL_ROLE = 'gridcell' as Role;

/** A table's keys, and the whole of a shortened cell under the mouse. */
export function tableInput(keys: TableKeys): ViewProps {
  const onKeyDown = (event: KeyboardEvent<HTMLElement>) => {
    const key = event.key.toLowerCase();
    const step = STEPS[key];
    if (event.altKey || (event.target as HTMLElement).closest('[role=columnheader]')) return;
    if (step) keys.move(step, event.shiftKey);
    else if (key === ' ') keys.tick();
    else if (key === 'a' && (event.ctrlKey || event.metaKey)) keys.tickAll();
    else if (key === 'escape') keys.escape();
    else return;
    event.preventDefault();
  };
  const onKeyUp = ({ key, shiftKey }: KeyboardEvent) => STEPS[key.toLowerCase()] && !shiftKey && keys.arrive();
  const onMouseOver = ({ target }: MouseEvent) => {
    const cell = target as HTMLElement;
    if (cell.matches('[role=gridcell], [dir]') && cell.scrollWidth > cell.clientWidth) cell.title = cell.innerText;
    else cell.removeAttribute('title');
  };
  return { onKeyDown, onKeyUp, onMouseOver } as ViewProps;
}

/** False if the row is too far off to have been drawn. */
export function focusRow(table: View | null, index: number): boolean {
  const row = (table as HTMLElement | null)?.querySelector<HTMLElement>(`[data-row="${index}"] [role=row]`);
  row?.focus({ preventScroll: true });
  row?.parentElement?.scrollIntoView({ block: 'nearest' });
  return !!row;
}
