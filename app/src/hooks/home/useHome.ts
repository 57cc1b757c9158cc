import type { HomePart } from '../../types/home';
import { present } from '../../utils/lists';
import { useAssetsHome } from '../assets/useAssetsHome';
import { useContractsHome } from '../contracts/useContractsHome';
import { useCustodyHome } from '../custody/useCustodyHome';
import { useEquipmentHome } from '../equipment/useEquipmentHome';
import { useFleetHome } from '../fleet/useFleetHome';
import { useOperationsHome } from '../operations/useOperationsHome';
import { useOrganisationHome } from '../organisation/useOrganisationHome';
import { useAgendaHome } from '../agenda/useAgendaHome';
import { usePreventiveHome } from '../preventive/usePreventiveHome';
import { useReportsHome } from '../reports/useReportsHome';
import { useRequestsHome } from '../requests/useRequestsHome';
import { useStocktakesHome } from '../stocktakes/useStocktakesHome';
import { useWorkOrdersHome } from '../work-orders/useWorkOrdersHome';
import { useWriteOffsHome } from '../write-offs/useWriteOffsHome';
import { useMe } from '../useRecords';
import { tileGroups } from './area-groups';

/** What every area puts on Home and in the rail, in this order, but for the red rows, which come first. */
export function useHome() {
  const parts: HomePart[] = [
    useWorkOrdersHome(),
    useAssetsHome(),
    useRequestsHome(),
    useStocktakesHome(),
    useCustodyHome(),
    useWriteOffsHome(),
    useAgendaHome(),
    usePreventiveHome(),
    useEquipmentHome(),
    useFleetHome(),
    useContractsHome(),
    useReportsHome(),
    useOrganisationHome(),
    useOperationsHome(),
  ];
  return {
    counts: parts.flatMap(({ counts }) => present(counts)),
    decisions: parts.flatMap(({ decisions }) => present(decisions)),
    rows: parts
      .flatMap(({ rows }) => present(rows))
      .sort((a, b) => Number(b.tone === 'red') - Number(a.tone === 'red')),
    groups: tileGroups(
      parts.flatMap(({ tiles }) => present(tiles)),
      useMe().role,
    ),
  };
}
