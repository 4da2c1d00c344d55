import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { createLane } from './pacing';

/** The number is the stored format's version. A later one must carry the queue over before it drops these. */
const PREFIX = 'twinlatch/1/';
const KEY_NAME = 'twinlatch.storage-key';

/** Named JSON records in async-storage, compressed and encrypted. Reads and writes happen in the order asked. */
export function createVault({ storage, secrets, cipher }) {
  const inOrder = createLane();
  let key = null;

  async function names(group) {
    const keys = await storage.getAllKeys();
    return keys.filter((name) => name.startsWith(PREFIX + group)).map((name) => name.slice(PREFIX.length));
  }

  async function open() {
    key = await secrets.getItem(KEY_NAME);
    if (key) return;
    // Without the key no record can be decrypted. Queue records stay, so that their loss is reported as damage.
    const obsoleteNames = (await names('')).filter((name) => !name.startsWith('queue/'));
    for (const name of obsoleteNames) await storage.removeItem(PREFIX + name);
    const created = await cipher.newKey();
    await secrets.setItem(KEY_NAME, created);
    key = created;
  }

  async function read(name) {
    const sealed = await storage.getItem(PREFIX + name);
    try {
      return sealed && JSON.parse(strFromU8(inflateSync(await cipher.open(key, sealed, strToU8(name)))));
    } catch {
      return null;
    }
  }

  async function write(name, value, maxLength = Infinity) {
    const packed = deflateSync(strToU8(JSON.stringify(value)), { level: 1 });
    // Sealed with its name, so that one record cannot be passed off as another.
    const sealed = await cipher.seal(key, packed, strToU8(name));
    if (sealed.length > maxLength) throw new Error(`There is no room for ${name}.`);
    await storage.setItem(PREFIX + name, sealed);
    return sealed.length;
  }

  const whileOpen =
    (task) =>
    (...given) =>
      inOrder(() => {
        if (!key) throw new Error('The vault is closed.');
        return task(...given);
      });

  return {
    open: () => inOrder(open),
    close: () => inOrder(() => (key = null)),
    names: whileOpen(names),
    /** Gives null for a record that is absent or damaged. */
    read: whileOpen(read),
    /** Gives the stored length, once the record is on disk. */
    write: whileOpen(write),
    lengthOf: whileOpen(async (name) => (await storage.getItem(PREFIX + name))?.length ?? 0),
    remove: whileOpen((name) => storage.removeItem(PREFIX + name)),
  };
}
