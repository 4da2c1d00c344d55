import { Download } from '../lib/download.js';
import { offThreadAtOnce } from '../lib/offThread.js';
import { readPage } from '../lib/paging.js';
import { findBagEvents, recordBagEvent } from '../models/bagEvents.js';
import { findBag, findBags, updateBag } from '../models/bags.js';

const LABEL_VIEW = new URL('../views/bagLabel.js', import.meta.url);

export async function getBag({ db }, id) {
  const [bag, events] = await Promise.all([findBag(db, id), findBagEvents(db, id)]);
  return { ...bag, events };
}

/** A search by lot spans the reader's wards, unless one ward is asked for. */
export function listBags({ db, actor, wardId }, query) {
  const filter = { wardIds: wardId ? [wardId] : actor.ward_ids, lot: query.lot, status: query.status };
  return readPage(query, (page) => findBags(db, filter, page));
}

export async function getBagLabel({ db }, id) {
  const bag = await findBag(db, id);
  return new Download(`${bag.label_code}.pdf`, await offThreadAtOnce(LABEL_VIEW, 'renderBagLabel', bag));
}

/** Changes a bag that the operation has locked, and says so on its timeline. */
export const moveBag = (op, id, { changes, event, at, details }) =>
  Promise.all([updateBag(op.db, id, changes), recordBagEvent(op, id, event, { at, details })]);
