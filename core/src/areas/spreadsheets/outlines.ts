import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { oneLine, textIn, type SheetRow } from './sheet';

type Cells = Partial<Record<string, string>>;

export const listsTasksOnly = (columns: object): boolean =>
  'task' in columns && !['name', 'tag', 'serial', 'model', 'plate'].some((field) => field in columns);

/**
 * For a list of tasks that has no column of machines: names each task's machine after the last row without a task,
 * and says why that row is no record itself.
 */
export function outlineNamer(): (cells: Cells, written: SheetRow) => Message | undefined {
  let machine = t('Equipment');
  return (cells, written) => {
    if (cells.task || cells.interval) return void (cells.name = machine);
    const [longest] = written.cells.map(textIn).sort((a, b) => b.length - a.length);
    machine = oneLine(longest ?? '') || machine;
    return coded('row.headsTasks', 'It is the heading of the rows under it');
  };
}
