import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

// A long list reuses its rows' elements, so after a scroll or a search the page no longer holds them in order.

const CONTROLS = 'input, select, [tabindex="0"]';

export const markRow = (index: number): ViewProps => ({ dataSet: { row: index } }) as ViewProps;

/** NaN for a control above or below the rows. */
const rowOf = (control: HTMLElement): number => Number(control.closest<HTMLElement>('[data-row]')?.dataset.row);
const isInRow = (control: HTMLElement): boolean => rowOf(control) >= 0;

function inRowOrder(controls: readonly HTMLElement[]): HTMLElement[] {
  const rows = controls.filter(isInRow).sort((a, b) => rowOf(a) - rowOf(b));
  let taken = 0;
  return controls.map((control) => (isInRow(control) && rows[taken++]) || control);
}

/** Makes Tab and Shift+Tab visit the marked rows in the order in which they are shown. */
export function tabInRowOrder(rowCount: number): ViewProps {
  const onKeyDownCapture = (event: KeyboardEvent<HTMLElement>) => {
    // eslint-disable-next-line no-restricted-syntax -- the name of a key
    if (event.key !== 'Tab') return;
    const list = event.currentTarget;
    const from = event.target as HTMLElement;
    const step = event.shiftKey ? -1 : 1;
    const inPage = [...list.querySelectorAll<HTMLElement>(CONTROLS)];
    // A table is one stop, and the arrow keys move within it.
    if (!inPage.includes(from) || from.closest('[role=grid]')) return;

    const nextRow = rowOf(from) + step;
    const stillToBeDrawn = nextRow >= 0 && nextRow < rowCount && !list.querySelector(`[data-row="${nextRow}"]`);
    const ordered = inRowOrder(inPage);
    const at = ordered.indexOf(from);
    const to = ordered[at + step];
    if (stillToBeDrawn) {
      event.preventDefault();
      from.scrollIntoView({ block: 'center' });
    } else if (to && isInRow(to)) {
      event.preventDefault();
      to.focus();
    } else {
      // The browser leaves the rows by itself, from the one that the page holds first or last.
      inPage[at]?.focus({ preventScroll: true });
    }
  };
  return { onKeyDownCapture } as ViewProps;
}
