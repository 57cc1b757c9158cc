import type { CalendarDate, DeviceView, Entity, Instant, ListColumn, Table } from '@fmm/core';
import type { RecordRowProps } from '../components/ui/RecordRow';
import type { Tone } from '../theme';
import type { BadgeLook, Optional } from './look';

export interface ColumnLook<Item> {
  /** Where it is not the usual for its kind. */
  width?: number;
  /** What its long values need. Up to this, it gets spare room before the others. */
  fullWidth?: number;
  /** It names the row, and is always shown. Without one, the first column does. */
  main?: boolean;
  /** Hidden until someone chooses it. */
  optional?: boolean;
  /** Among the last to give way in a narrow table. */
  stays?: boolean;
  /** Shown in place of the value. */
  text?(item: Item): string | null | undefined;
  tone?(item: Item): Tone | false | undefined;
  /** Shown in place of the value, and on a card. */
  badges?(item: Item): Optional<BadgeLook>;
  /** Whether a card has it too. A card has no headings, so it may need other words. */
  onCard?: boolean | ((item: Item) => string | false | null | undefined);
}

export type ShownColumn<Item> = ListColumn<Item> & ColumnLook<Item>;

/** How one kind of record is listed: as a table, as cards and as a file. */
export interface ListLayout<Item> {
  /** For its exported file, and its remembered columns. */
  name: string;
  /** Where an item has the id of a record, whose unsent changes it then shows. */
  entity?: Entity;
  columns: readonly ShownColumn<Item>[];
  /** It can't be sorted, since only a part of it has been fetched. */
  fixedOrder?: boolean;
  /** A card's icon, and whatever it says otherwise than the columns do. */
  card(item: Item): Pick<RecordRowProps, 'icon'> & Partial<RecordRowProps>;
  /** Exported in place of the columns, where the file can be imported again. */
  sheet?(items: readonly Item[]): Table;
}

export interface ListSetting {
  db: DeviceView;
  today: CalendarDate;
  timeZone: string;
  dayOf(instant: Instant | null | undefined): CalendarDate | null;
}

export type Listing<Item> = (setting: ListSetting) => ListLayout<Item>;
