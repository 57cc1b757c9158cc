import { inLanguage } from '../../language/language';
import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { compareText } from '../../values/text';
import type { Unit } from '../organisation/model';
import { unitNameKey } from '../organisation/units';
import type { ImportPlan, Planning } from './import-plan';
import { quoted } from './sheet';

export const NO_UNIT = coded('row.noUnit', 'It has no unit');
const LONGEST_UNIT_NAME = 120;

/** A unit, or the reason why a row has none. */
type Finding = { id: string } | Message;

/** Finds the units that a file names, and keeps those that would have to be made. */
export class UnitFinder {
  private readonly byKey: Map<string, Finding>;
  private readonly names: Map<string, string>;
  // A file spells a few names many times over, and folding one is slow.
  private readonly bySpelling = new Map<string, Finding>();
  private readonly unknown: { id: string; name: string }[] = [];
  private wantsDefault = false;

  static async open(planning: Planning): Promise<UnitFinder> {
    return new UnitFinder(planning, await planning.read((db) => db.all('unit')));
  }

  private constructor(
    private readonly planning: Planning,
    units: readonly Unit[],
  ) {
    this.byKey = new Map(units.map(({ id, name }) => [unitNameKey(name), { id }]));
    this.names = new Map(units.map(({ id, name }) => [id, name]));
  }

  nameOf(id: string): string {
    return this.names.get(id) ?? t('Unknown unit');
  }

  /** The id of the unit of this name, if there is one yet. */
  known(name: string): string | undefined {
    const finding = this.bySpelling.get(name) ?? this.byKey.get(unitNameKey(name));
    if (finding) this.bySpelling.set(name, finding);
    return finding && 'id' in finding && this.names.has(finding.id) ? finding.id : undefined;
  }

  /** The unit of this name, or without a name the default one. */
  find(name: string | undefined): Finding {
    const { options, list } = this.planning;
    if (!name) {
      if (options.defaultUnitId) return { id: options.defaultUnitId };
      this.wantsDefault ||= !list.layout.columns.unit;
      return NO_UNIT;
    }
    let finding = this.bySpelling.get(name);
    if (!finding) this.bySpelling.set(name, (finding = this.byKey.get(unitNameKey(name)) ?? this.addUnknown(name)));
    return finding;
  }

  /** What the rows found so far ask of the units. */
  outcome(): Pick<ImportPlan, 'newUnits' | 'unitIntents' | 'questions'> {
    const { list, options, language } = this.planning;
    const message = inLanguage(language, () => t('The file names no unit. Which unit are these in?'));
    const whichUnit = { option: 'defaultUnitId', message } as const;
    return {
      newUnits: this.unknown.map(({ name }) => name).sort(compareText),
      unitIntents: options.createUnits ? this.unknown.map(({ id, name }) => ['unit create', id, { name }]) : [],
      questions: this.wantsDefault ? [...list.questions, whichUnit] : list.questions,
    };
  }

  private addUnknown(name: string): Finding {
    if (name.length > LONGEST_UNIT_NAME)
      return coded('row.longUnitName', "A unit's name can have at most {limit} characters", {
        limit: LONGEST_UNIT_NAME,
      });
    const unit = { id: this.planning.newId(), name };
    const finding = this.planning.options.createUnits
      ? unit
      : coded('row.unknownUnit', 'There is no unit called {name}', { name: quoted(name) });
    this.unknown.push(unit);
    this.byKey.set(unitNameKey(name), finding);
    return finding;
  }
}
