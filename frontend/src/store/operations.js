import { attempt, conflict, Refusal } from '@twinlatch/rules';
import { currentTime } from '../services/clock';
import { Unreachable } from '../services/errors';
import { createLane, ignore, shared } from '../services/pacing';
import { concerns } from './doubts';
import { planEntry } from './queuedStock';
import { activeWard } from './roster';

/** Decides how each operation travels: straight to the server, or by way of the queue. */
export function createOperations({ newId, roster, connection, reads, queue, doubts, apiFor }) {
  // Two forms must not both be promised the last pack.
  const oneAtATime = createLane();

  function plan(user, request) {
    const ward = activeWard(roster.store.getState());
    if (!roster.isUsing(user.id) || !ward)
      throw conflict('session_locked', 'The app was locked first. Nothing has been saved.');
    const [units, patients] = [reads.kept('stock', ward.id), reads.kept('patients', ward.id)];
    return planEntry(request, { user, ward, units, patients, earlier: queue.all(), now: currentTime() });
  }

  async function checkNoneInDoubt(user, id) {
    const inTheWay = () =>
      doubts.all().some((doubt) => doubt.id !== id && doubt.witnessed && concerns(doubt, user.id));
    if (!inTheWay()) return;
    await doubts.settleAll(apiFor(user.id));
    throw conflict(
      'earlier_dispense_unseen',
      'An earlier witnessed entry got no answer. Read what became of it first.',
    );
  }

  function findKeptCompartment(compartmentId) {
    const units = reads.kept('stock', activeWard(roster.store.getState())?.id) ?? [];
    return units.flatMap((unit) => unit.compartments).find(({ id }) => id === compartmentId);
  }

  /**
   * The queue applies an ordinary dispense to the kept stock and dispenses. If the server's balance confirms
   * that result, they are not fetched again. Skipping a lot also changes that lot, which only the server records.
   */
  function refreshAfter({ queueable, body }, response) {
    const isApplied =
      queueable &&
      body.type === 'dispense' &&
      !body.skip_reason &&
      findKeptCompartment(body.compartment_id)?.quantity === response.entries.at(-1).balance;
    if (isApplied) reads.refreshExceptKept();
    else reads.refresh();
  }

  function doubtAbout(user, request) {
    const { body, label } = request;
    const wardId = activeWard(roster.store.getState())?.id;
    const compartment = findKeptCompartment(body.compartment_id);
    const witnessed = Boolean(body.witness);
    return {
      id: body.client_id,
      userId: user.id,
      userName: user.name,
      wardId,
      label,
      witnessed,
      ...(witnessed && body.type === 'dispense' && { item: compartment?.item, quantity: body.quantity }),
    };
  }

  async function sendDirectly(user, request) {
    const { method = 'post', path, body } = request;
    const id = body.client_id;
    if (!(await connection.check())) throw new Unreachable('offline');
    if (body.witness) await checkNoneInDoubt(user, id);

    const isRetry = Boolean(doubts.find(id));
    if (!isRetry) await doubts.open(doubtAbout(user, request));
    try {
      const data = await apiFor(user.id)[method](path, body);
      await doubts.remove(id).catch(ignore);
      return { data };
    } catch (error) {
      if (!(error instanceof Refusal)) doubts.mark(id, { live: false });
      else if (error.code === 'client_id_reused') doubts.mark(id, { live: false, saved: true });
      // That a retry was refused says nothing of the first attempt, which may still be on its way.
      else if (!isRetry || error.code === 'client_id_closed') await doubts.remove(id);
      throw error;
    }
  }

  async function route(user, request, wasSent) {
    // What was done earlier goes first.
    if (connection.isOnline() && !queue.isClear()) await queue.drain();
    if (!request.queueable || wasSent) return sendDirectly(user, request);
    return oneAtATime(() => {
      const mustWait = !connection.isOnline() || !queue.isClear() || queue.holds(request.body.dispense_id);
      if (mustWait) return queue.add(plan(user, request));
      // The kept stock may be behind, so while the server can be asked, only the server refuses.
      const { value: entry } = attempt(() => plan(user, request));
      return entry ? queue.sendNow(entry) : sendDirectly(user, request);
    });
  }

  /** One form's operations. Its client_id lasts until something is saved under it. */
  return function openForm(user) {
    const inOrder = createLane();
    let id = newId();
    let wasSent = false;

    function moveOn() {
      doubts.release(id);
      id = newId();
      wasSent = false;
    }

    async function submit(request) {
      try {
        const result = await route(user, { ...request, body: { ...request.body, client_id: id } }, wasSent);
        moveOn();
        if (!result.queued) refreshAfter(request, result.data);
        return result;
      } catch (error) {
        wasSent ||= Boolean(doubts.find(id));
        if (['client_id_closed', 'client_id_reused'].includes(error.code)) moveOn();
        if (error.code === 'client_id_closed') return submit(request);
        // The refusal may be over something that has changed since it was read.
        if (error.status === 409) reads.refresh();
        throw error;
      }
    }

    /** Returns the result of the unanswered `request` if the server saved it. Otherwise closes its id and returns null. */
    async function recoverResult(request) {
      if (!wasSent) return null;
      const { saved } = await apiFor(user.id).post(`/operations/${id}/settle`);
      if (saved) return submit(request);
      await doubts.remove(id);
      moveOn();
      return null;
    }

    // A second tap on the same button joins the first.
    const sendOnce = shared((json) => inOrder(() => submit(JSON.parse(json))));
    return {
      send: (request) =>
        request.repeatable ? inOrder(() => submit(request)) : sendOnce(JSON.stringify(request)),
      getId: () => id,
      recoverResult: (request) => inOrder(() => recoverResult(request)),
      close: () =>
        inOrder(async () => {
          if (doubts.release(id) && connection.isOnline())
            await doubts.settleAbandoned(apiFor(user.id)).catch(ignore);
        }),
    };
  };
}
