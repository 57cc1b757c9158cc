import type { Past } from '../../records/underlay';
import type { CalendarDate } from '../../values/dates';
import type { Compliance, ComplianceQuery } from '../compliance/compliance';
import type { Proof, ProofQuery } from '../compliance/proof';
import type { ReportKind } from '../reports/catalogue';
import type { ReportFilter } from '../reports/report';
import type { CampaignResult } from '../stocktakes/campaign-result';
import type { CountResult, SentReport } from './figures';

/** The records that have a past of their own. */
export const PAST_SUBJECTS = [
  'asset',
  'equipment',
  'vehicle',
  'preventivePlan',
  'route',
  'workOrder',
  'stocktake',
] as const;
export type PastSubject = (typeof PAST_SUBJECTS)[number];

export interface OrderSearch {
  search?: string;
  status?: string;
  unit?: string;
  priority?: string;
  type?: string;
  /** A user's id, or `NOBODY`. */
  assignee?: string;
}

export const MOST_IDS_ASKED = 200;

/** `first` asks for only as many rows of each list as a screen can use. An export asks for `all`. */
export const ROWS_WANTED = ['first', 'all'] as const;
export type RowsWanted = (typeof ROWS_WANTED)[number];

/** What the server can be asked at `GET /history/<name>`, and what it answers. */
export interface HistoryQuestions {
  record: { query: { entity: PastSubject; id: string; with?: 'answers' }; answer: Past };
  /** `ids` are joined with commas. */
  records: { query: { ids: string }; answer: Past };
  orders: { query: OrderSearch & { before: CalendarDate }; answer: Past };
  locations: { query: { before: CalendarDate }; answer: Past };
  counts: { query: object; answer: { results: Record<string, CountResult> } };
  campaign: { query: { id: string }; answer: CampaignResult };
  report: { query: ReportFilter & { kind: ReportKind; rows?: RowsWanted }; answer: SentReport };
  compliance: { query: ComplianceQuery & { rows?: RowsWanted }; answer: Compliance };
  /** `first` gives only its totals. */
  proof: { query: ProofQuery & { rows?: RowsWanted }; answer: Proof };
}

export type QuestionName = keyof HistoryQuestions;
export type HistoryQuery<Name extends QuestionName> = HistoryQuestions[Name]['query'];
export type HistoryAnswer<Name extends QuestionName> = HistoryQuestions[Name]['answer'];
