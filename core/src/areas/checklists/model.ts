import { coded } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';
import type { StepKind } from './steps';

/** It carries its step's words, so it reads the same whatever becomes of the plan. */
export interface ChecklistAnswer extends Stamped {
  workOrderId: string;
  stepId: string;
  stepText: string;
  kind: StepKind;
  /** "done", "pass", "fail", the text that was typed, or a photo's attachment id. Null for a number. */
  value: string | null;
  measured: number | null;
  unit: string | null;
  failed: boolean;
  note: string | null;
  /** The order that a failure opened. */
  correctiveOrderId: string | null;
  userId: string;
  answeredAt: Instant;
}

export interface ChecklistRecords {
  checklistAnswer: ChecklistAnswer;
}

export const checklistEntities: EntityTable<ChecklistRecords> = {
  checklistAnswer: {
    name: coded('entity.checklistAnswer', 'Checklist answer'),
    onHome: NOT_ON_HOME,
    parents: [{ field: 'workOrderId', entities: ['workOrder'] }],
    window: { follows: 'details' },
  },
};
