import { HOUR, PIN_TRIES, Refusal } from '@twinlatch/rules';
import { createStore } from 'zustand/vanilla';
import { currentTime } from '../services/clock';

const LIFE_MS = 12 * HOUR;
const nameOf = (userId) => `twinlatch.pin.${userId}`;

function wrongPin(left) {
  const next = left
    ? `${left} ${left === 1 ? 'try' : 'tries'} left.`
    : 'It now needs a connection to unlock.';
  return new Refusal('wrong_pin', `That PIN is not right. ${next}`, { details: { tries_left: left } });
}

/** Checks a PIN with no connection, for 12 hours after the server last accepted it on this device. */
export function createOfflinePins({ pinSecrets, cipher, newId }) {
  /** Maps a user id to whether a usable PIN hash is stored. */
  const store = createStore(() => ({}));

  async function saveRecord(userId, record) {
    await pinSecrets.setItem(nameOf(userId), JSON.stringify(record));
    store.setState({ [userId]: true });
  }

  function deleteRecord(userId) {
    store.setState({ [userId]: false });
    return pinSecrets.removeItem(nameOf(userId));
  }

  async function find(userId) {
    const record = JSON.parse(await pinSecrets.getItem(nameOf(userId)));
    const isUsable = record?.tries > 0 && currentTime() < record.until;
    store.setState({ [userId]: isUsable });
    if (record && !isUsable) await deleteRecord(userId);
    return isUsable ? record : null;
  }

  async function spendTry(userId) {
    const record = await find(userId);
    if (record) await saveRecord(userId, { ...record, tries: record.tries - 1 });
    return record;
  }

  return {
    store,
    deleteRecord,
    spendTry,
    /** Also erases a record whose time is up. */
    canCheck: async (userId) => Boolean(await find(userId)),

    async remember(userId, pin) {
      const salt = newId();
      const until = currentTime().getTime() + LIFE_MS;
      await saveRecord(userId, { salt, hash: await cipher.digest(salt + pin), until, tries: PIN_TRIES });
    },

    async check(userId, pin) {
      // Spent before the answer is known, so that closing the app does not give the try back.
      const record = await spendTry(userId);
      if (!record) {
        throw new Refusal(
          'pin_needs_connection',
          'Your PIN cannot be checked on this device until the connection is back.',
        );
      }
      if ((await cipher.digest(record.salt + pin)) !== record.hash) throw wrongPin(record.tries - 1);
      await saveRecord(userId, { ...record, tries: PIN_TRIES });
    },
  };
}
