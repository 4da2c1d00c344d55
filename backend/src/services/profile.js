import { notFound } from '@twinlatch/rules';
import { markNoticeSeen } from '../models/notices.js';
import { findUser } from '../models/users.js';
import { findWards } from '../models/wards.js';

export async function getProfile({ db }, userId) {
  const user = await findUser(db, userId);
  return { ...user, wards: await findWards(db, user.ward_ids) };
}

export async function dismissNotice({ db, actor, now }, id) {
  if (!(await markNoticeSeen(db, id, actor.id, now))) throw notFound('notice');
}
