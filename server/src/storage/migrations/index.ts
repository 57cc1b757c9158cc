import { syncAndAccounts } from './001-sync-and-accounts';
import { organisation } from './002-organisation';
import { assets } from './003-assets';
import { equipment } from './004-equipment';
import { fleet } from './005-fleet';
import { contracts } from './006-contracts';
import { preventive } from './007-preventive';
import { workOrders } from './008-work-orders';
import { attachments } from './009-attachments';
import { checklists } from './010-checklists';
import { stocktakes } from './011-stocktakes';
import { calendarFeeds } from './012-calendar-feeds';
import { operations } from './013-operations';
import { auditFilters } from './015-audit-filters';
import { undoneMoves } from './018-undone-moves';
import { lateWork } from './020-late-work';
import { settledPast } from './024-settled-past';
import { runningCopy } from './030-running-copy';
import { endedSessions } from './031-ended-sessions';
import { editTimes } from './032-edit-times';
import { standing } from './033-standing';
import { memberships } from './035-memberships';
import { moveReasonCodes } from './039-move-reason-codes';
import { languages } from './040-languages';
import { codedUpkeepText } from './042-coded-upkeep-text';
import { importedPlans } from './043-imported-plans';
import { readingNoteCodes } from './044-reading-note-codes';
import { compactHistory } from './050-compact-history';
import { meterReadAt } from './051-meter-read-at';
import { sharedChecklists } from './052-shared-checklists';
import { findIndexes } from './053-find-indexes';
import { window } from './054-window';
import { newUnits } from './060-new-units';
import { workByUnit } from './061-work-by-unit';
import { assetFields } from './070-asset-fields';
import { writeOffs } from './071-write-offs';
import { custody } from './072-custody';
import { papersAndRequests } from './073-papers-and-requests';
import { roomsAndCampaigns } from './074-rooms-and-campaigns';
import { calendars } from './075-calendars';
import { rounds } from './076-rounds';
import { handingOut } from './077-handing-out';
import { importAnswers } from './078-import-answers';
import { sparseIndexes } from './079-sparse-indexes';
import { pastImports } from './080-past-imports';
import { vehicleFields } from './081-vehicle-fields';
import type { Migration } from './record-table';

/** Run in the order of their names. One that has been released is never edited. */
export const migrations: Record<string, Migration> = {
  '001-sync-and-accounts': syncAndAccounts,
  '002-organisation': organisation,
  '003-assets': assets,
  '004-equipment': equipment,
  '005-fleet': fleet,
  '006-contracts': contracts,
  '007-preventive': preventive,
  '008-work-orders': workOrders,
  '009-attachments': attachments,
  '010-checklists': checklists,
  '011-stocktakes': stocktakes,
  '012-calendar-feeds': calendarFeeds,
  '013-operations': operations,
  '015-audit-filters': auditFilters,
  '018-undone-moves': undoneMoves,
  '020-late-work': lateWork,
  '024-settled-past': settledPast,
  '030-running-copy': runningCopy,
  '031-ended-sessions': endedSessions,
  '032-edit-times': editTimes,
  '033-standing': standing,
  '035-memberships': memberships,
  '039-move-reason-codes': moveReasonCodes,
  '040-languages': languages,
  '042-coded-upkeep-text': codedUpkeepText,
  '043-imported-plans': importedPlans,
  '044-reading-note-codes': readingNoteCodes,
  '050-compact-history': compactHistory,
  '051-meter-read-at': meterReadAt,
  '052-shared-checklists': sharedChecklists,
  '053-find-indexes': findIndexes,
  '054-window': window,
  '060-new-units': newUnits,
  '061-work-by-unit': workByUnit,
  '070-asset-fields': assetFields,
  '071-write-offs': writeOffs,
  '072-custody': custody,
  '073-papers-and-requests': papersAndRequests,
  '074-rooms-and-campaigns': roomsAndCampaigns,
  '075-calendars': calendars,
  '076-rounds': rounds,
  '077-handing-out': handingOut,
  '078-import-answers': importAnswers,
  '079-sparse-indexes': sparseIndexes,
  '080-past-imports': pastImports,
  '081-vehicle-fields': vehicleFields,
};
