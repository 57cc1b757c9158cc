import { coded, DUE_STATE_NAMES, t, type DueState, type Message, type StepKind } from '@fmm/core';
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

export const dueBadge = (state: DueState): BadgeLook => ({ label: t(DUE_STATE_NAMES[state]), tone: DUE_TONES[state] });

export const STEP_LOOKS: Record<StepKind, { label: Message; icon: IconName }> = {
  tick: { label: coded('stepKind.tick', 'Tick'), icon: 'checkbox-outline' },
  passFail: { label: coded('stepKind.passFail', 'Pass or fail'), icon: 'thumbs-up-outline' },
  number: { label: coded('stepKind.number', 'Number'), icon: 'speedometer-outline' },
  text: { label: coded('stepKind.text', 'Text'), icon: 'text-outline' },
  photo: { label: coded('stepKind.photo', 'Photo'), icon: 'camera-outline' },
};
