import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { byLabel, foldText } from '../../values/text';
import type { Equipment } from '../equipment/model';
import type { PlanOccurrence } from '../preventive/model';

/** Narrows preventive work by what its plan or its machine is now. */
export interface PlanFilter {
  template?: string;
  /** The category of the machine's asset, `vehicle`, or `equipment` for a machine that is no asset. */
  kind?: string;
  contract?: string;
}

const kindOf = (db: Reader, { assetId }: Equipment): string => db.get('asset', assetId)?.category || 'equipment';

const kindName = (kind: string): string =>
  kind === 'vehicle' ? t('Vehicles') : kind === 'equipment' ? t('Other equipment') : kind;

/** The kinds of the machines that have plans. */
export function machineKinds(db: Reader): { value: string; label: string }[] {
  const kinds = new Map<string, string>();
  for (const { targetType, targetId } of db.all('preventivePlan')) {
    const equipment = targetType === 'equipment' && db.get('equipment', targetId);
    const kind = equipment ? kindOf(db, equipment) : targetType;
    kinds.set(foldText(kind), kind);
  }
  return [...kinds.values()].map((value) => ({ value, label: kindName(value) })).sort(byLabel);
}

type Work = Pick<PlanOccurrence, 'title' | 'targetId'> & { planId: string | null; targetType: string };

/** Makes a test for lines of the ledger and records. It reads all that it needs at once, and nothing for each. */
export function planFilterOf(db: Reader, { template, kind, contract }: PlanFilter): (work: Work) => boolean {
  const plans = new Map((template || contract ? db.all('preventivePlan') : []).map((plan) => [plan.id, plan]));
  const templateTitle = db.get('planTemplate', template)?.title;
  const equipment = kind ? db.all('equipment').filter((each) => foldText(kindOf(db, each)) === foldText(kind)) : [];
  const ofKind = new Set(equipment.map(({ id }) => id));
  return ({ planId, title, targetType, targetId }) => {
    const plan = plans.get(planId ?? '');
    // The work of a plan that has been deleted is still known by its title.
    const ofTemplate = plan ? plan.templateId === template : title === templateTitle;
    return (
      (!template || ofTemplate) &&
      (!contract || plan?.contractId === contract) &&
      (!kind || (targetType === 'vehicle' ? kind === 'vehicle' : ofKind.has(targetId)))
    );
  };
}

/** What a paper was narrowed to, for its heading. */
export const planFilterWords = (db: Reader, { template, kind, contract }: PlanFilter): string[] =>
  [db.get('planTemplate', template)?.title, kind && kindName(kind), db.get('contract', contract)?.supplierName].filter(
    (words): words is string => !!words,
  );
