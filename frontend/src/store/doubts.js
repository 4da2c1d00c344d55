import { DAY } from '@twinlatch/rules';
import { currentTime } from '../services/clock';
import { shared } from '../services/pacing';
import { createRecords } from './records';

/** How long an outcome waits for an author who does not come back to this device. */
const OUTCOME_LIFE_MS = 7 * DAY;

/** Its author hears of any doubt. Everyone on the device hears of a witnessed operation, or they might repeat it. */
export const concerns = (doubt, userId) =>
  !doubt.live && (doubt.userId === userId || (doubt.witnessed && !doubt.seenBy.includes(userId)));

/**
 * Operations that cannot be queued and got no answer. Only what names one is kept: never its body or a PIN.
 * Each has `saved` once the server has said.
 */
export function createDoubts({ vault, reads }) {
  const records = createRecords('doubt', { vault, makeRoom: reads.makeRoom });
  /** Ids whose form is still open. Settling one would close it, and its retry has to keep it. */
  const inForms = new Set();

  async function change(id, fields) {
    if (records.find(id)) await records.put({ ...records.find(id), ...fields });
  }

  const unsettled = () => records.all().filter((doubt) => !doubt.live && doubt.saved === undefined);

  async function settle(api, doubts) {
    for (const { id } of doubts) {
      const { saved } = await api.post(`/operations/${id}/settle`);
      await change(id, { saved });
      if (saved) reads.refresh();
    }
  }

  return {
    store: records.store,
    all: records.all,
    find: records.find,
    remove: records.remove,
    mark: records.mark,
    release: (id) => inForms.delete(id),
    settleAll: (api) => settle(api, unsettled()),
    settleAbandoned: shared((api) =>
      settle(
        api,
        unsettled().filter(({ id }) => !inForms.has(id)),
      ),
    ),

    async open(doubt) {
      inForms.add(doubt.id);
      await records.put({ ...doubt, at: currentTime().toISOString(), live: true, seenBy: [] });
    },

    async acknowledge(id, userId) {
      const doubt = records.find(id);
      if (doubt?.saved === undefined) return;
      await (doubt.userId === userId
        ? records.remove(id)
        : change(id, { seenBy: [...doubt.seenBy, userId] }));
    },

    async load() {
      await records.load();
      for (const { id, at, saved } of records.all()) {
        if (saved !== undefined && currentTime() - new Date(at) > OUTCOME_LIFE_MS) await records.remove(id);
      }
    },
  };
}
