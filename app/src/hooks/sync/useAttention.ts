import { causesIn, isLeaving, needsAttention, t, type QueuedOp } from '@fmm/core';
import { useMemo } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDeviceState } from './useDeviceState';

const keysOf = (entries: readonly QueuedOp[]): string[] => entries.map(({ key }) => key);

export function useCauses() {
  const queue = useDeviceState((state) => state.queue);
  return useMemo(() => causesIn(queue), [queue]);
}

/** The changes that wait for the person, and those that wait for the network. */
export function useAttention() {
  const workspace = useWorkspace();
  const { device } = workspace;
  const { confirm } = useFeedback();
  const queue = useDeviceState((state) => state.queue);
  const causes = useCauses();
  const heldBack = new Set(causes.flatMap(({ waiting }) => waiting));
  const thenSync = async (edit: Promise<void>) => {
    await edit;
    void workspace.syncNow();
  };
  const discard = (...keys: string[]) => thenSync(device.discard(keys));
  return {
    causes,
    problems: queue.filter(needsAttention),
    waiting: queue.filter((entry) => entry.state === 'pending' && !heldBack.has(entry)),
    /** Whether leaving the organisation is held until other work has arrived. */
    isKeptBack: (entry: QueuedOp) => isLeaving(entry) && !device.willSend(entry.key),
    mayRetry: ({ state, op }: QueuedOp) => state === 'failed' || device.objection(op) === null,
    retry: (entries: readonly QueuedOp[]) => thenSync(device.retry(keysOf(entries))),
    discard,
    /** Asks, and then discards these changes and the later ones that can't do without them. */
    async giveUp(entries: readonly QueuedOp[]) {
      const falling = device.fallingWith(keysOf(entries));
      const all = [...entries, ...falling];
      const question = {
        title: t('{count, plural, one {Discard this change?} other {Discard # changes?}}', { count: all.length }),
        message:
          falling.length > 0
            ? t(
                "That includes {count, plural, one {# later change} other {# later changes}} that can't be saved alone. What you typed can't be brought back.",
                { count: falling.length },
              )
            : t("What you typed can't be brought back."),
        confirm: t('Discard'),
        danger: true,
      };
      if (await confirm(question)) await discard(...keysOf(all));
    },
  };
}
