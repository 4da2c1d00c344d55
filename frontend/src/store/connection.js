import { SECOND } from '@twinlatch/rules';
import { createStore } from 'zustand/vanilla';
import { createExchange } from '../services/httpClient';
import { createBackOff, ignore, shared } from '../services/pacing';

const PROBE = { method: 'get', path: '/health', timeout: 10 * SECOND };
const STEADY_MS = 10 * SECOND;

/** Online means that our server answers. What the system says about the network is only a hint. */
export function createConnection(transport) {
  const store = createStore(() => ({ online: true }));
  const exchange = createExchange(transport, noteContact);
  const probe = shared(() => exchange(PROBE).catch(ignore));
  const later = createBackOff(probe);
  const isOnline = () => store.getState().online;
  let cameBackAt = -Infinity;
  let lastAnsweredSentAt = -Infinity;
  let watching = false;

  function noteContact(online, sentAt = performance.now()) {
    // A request from before the line came back can fail long after later ones were answered.
    if (!online && sentAt < lastAnsweredSentAt) return;
    if (online) lastAnsweredSentAt = Math.max(lastAnsweredSentAt, sentAt);
    if (online) later.cancel();
    if (online && !isOnline()) cameBackAt = performance.now();
    // A line that drops again at once goes on backing off.
    if (!online && isOnline() && performance.now() - cameBackAt > STEADY_MS) later.reset();
    if (!online && watching) later.schedule();
    if (online !== isOnline()) store.setState({ online });
  }

  return {
    store,
    exchange,
    isOnline,
    /** Whether the server can be reached, trying again now if it could not. */
    async check() {
      if (!isOnline()) await probe();
      return isOnline();
    },
    noteNetwork(connected) {
      later.cancel();
      later.reset();
      if (connected) probe();
      else noteContact(false);
    },
    start: () => (watching = true),
    stop() {
      watching = false;
      later.cancel();
    },
  };
}
