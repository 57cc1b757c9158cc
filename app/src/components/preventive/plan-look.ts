import { DUE_STATE_NAMES, type DueState, type StepKind } from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook, IconName } from '../../types/look';

export const PLAN_ICON: IconName = 'repeat';
export const TEMPLATE_ICON: IconName = 'copy';

export const DUE_TONES: Record<DueState, Tone> = {
  overdue: 'red',
  due: 'amber',
  soon: 'amber',
  ok: 'green',
  paused: 'violet',
  stopped: 'grey',
};

export const dueBadge = (state: DueState): BadgeLook => ({ label: DUE_STATE_NAMES[state], tone: DUE_TONES[state] });

export const STEP_LOOKS: Record<StepKind, { label: string; icon: IconName }> = {
  tick: { label: 'Tick', icon: 'checkbox-outline' },
  passFail: { label: 'Pass or fail', icon: 'thumbs-up-outline' },
  number: { label: 'Number', icon: 'speedometer-outline' },
  text: { label: 'Text', icon: 'text-outline' },
  photo: { label: 'Photo', icon: 'camera-outline' },
};
