import { foldText } from '../../values/text';
import { oneLine, textIn, type SheetRow } from './sheet';

const CELLS_LOOKED_AT = 200;
const SAMPLES = 3;
const LONGEST_SAMPLE = 60;
const LONGEST_LOOKED_AT = 300;

const NO_NUMBER =
  /^(s ?[/.-]? ?[ncsp][.o°º]?|(sin|sem|no|not|nao|without) (tag|serial|serie|numero|number|codigo|plaqueta|placa|etiqueta|patrimonio|tombo|tiene|tem|possui|consta|aplica|informado|available|applicable)( number| de serie)?|none|unknown|\?+|#[¡¿]?[a-z/0]+[!?])$/;

/** "S/N", "#REF!" and their like, which stand where a tag or a serial is missing. */
export const saysNoNumber = (text: string): boolean => text.length < 30 && NO_NUMBER.test(foldText(text));

export type CellTest = (text: string) => boolean;

/** What a column holds, whatever its heading says. */
export class ColumnProfile {
  /** How many rows hold something, and how many different things they hold. */
  readonly filled: number;
  readonly distinct: number;
  /** The share of the rows that hold something. */
  readonly fullness: number;
  /** A few different cells, for a person to know the column by. */
  readonly samples: string[];
  /** Cells from all the way down the column. */
  private readonly looked: string[];
  private readonly top: string[];
  private readonly shares = new Map<CellTest, number>();

  constructor(body: readonly SheetRow[], place: number) {
    const texts = body.map(({ cells }) => textIn(cells[place])).filter(Boolean);
    const different = new Set(texts);
    const blanks = new Set([...different].filter(saysNoNumber));
    const real = blanks.size > 0 ? texts.filter((text) => !blanks.has(text)) : texts;
    const step = Math.ceil(real.length / CELLS_LOOKED_AT);
    this.filled = real.length;
    this.distinct = different.size - blanks.size;
    this.fullness = real.length / Math.max(1, body.length);
    this.samples = [...different].slice(0, SAMPLES).map((text) => oneLine(text).slice(0, LONGEST_SAMPLE));
    this.looked = real.filter((_, at) => at % step === 0).map((text) => text.slice(0, LONGEST_LOOKED_AT));
    this.top = real.slice(0, CELLS_LOOKED_AT);
  }

  /** 1 if no two cells are alike. */
  get uniqueness(): number {
    return this.distinct / Math.max(1, this.filled);
  }

  /** Whether it goes 1, 2, 3, as row numbers do. */
  get countsUp(): boolean {
    const inStep = this.top.filter((text, at) => text === String(Number(this.top[at - 1] ?? 0) + 1));
    return Number(this.top[0]) <= 1 && inStep.length >= this.top.length * 0.9;
  }

  /** The share of its filled cells that pass a test. */
  share(test: CellTest): number {
    let share = this.shares.get(test);
    if (share === undefined)
      this.shares.set(test, (share = this.looked.filter(test).length / Math.max(1, this.looked.length)));
    return share;
  }

  mostly(test: CellTest): boolean {
    return this.share(test) > 0.6;
  }
}
