import { compartmentsToCount, isHandoverOverdue, isLineCurrent, readQuantity } from '@twinlatch/rules';
import { currentTime } from '../services/clock';
import { usePagedRead, useRead } from './api';
import { useNow } from './clock';
import { useDraft } from './drafts';
import { useHome } from './home';
import { useWard } from './session';

export const useRecentCounts = () => usePagedRead('/counts', { ward_id: useWard().id, limit: 20 });

export const useCount = (id) => useRead(`/counts/${id}`);

/** The last handover of each unit that holds restricted stock. */
export function useHandovers() {
  const now = useNow();
  const handovers = useHome().data?.handovers ?? [];
  return handovers.map((handover) => ({ ...handover, overdue: isHandoverOverdue(handover.at, now) }));
}

/**
 * A count of `unit` as far as it has got. Each of its `lines` has a `compartment`, the `text` typed for it,
 * and that text read as a `value` or a `problem`. `lapsed` says that some figures were too old to keep.
 */
export function useCountDraft(unit, handover) {
  const now = useNow();
  const { draft, change, discard, unkept } = useDraft(`${handover ? 'handover' : 'count'}/${unit.id}`);

  const lines = compartmentsToCount(unit.compartments, { handover }).map((compartment) => {
    const typed = draft?.[compartment.id];
    const stands = typed?.itemId === compartment.item_id && isLineCurrent(typed.at, { handover }, now);
    const text = stands ? typed.text : '';
    return {
      compartment,
      text,
      at: typed?.at,
      lapsed: Boolean(typed?.text) && !stands,
      ...readQuantity(text, compartment.item),
    };
  });

  const type = ({ id, item_id: itemId }, edit) =>
    change((before) => ({
      ...before,
      [id]: { text: edit(before?.[id]?.text ?? ''), itemId, at: currentTime().toISOString() },
    }));

  return {
    lines,
    counted: lines.filter((line) => !line.problem),
    lapsed: lines.some((line) => line.lapsed),
    type,
    discard,
    unkept,
  };
}
