import { checkInput, checkMember, fields, forbidden, isId, notFound, Refusal } from '@twinlatch/rules';
import { wardOfRecord } from '../models/recordWards.js';

const NOTHING = fields.shape({});

/** Checks that the caller's role may use a route, and that their session is not locked. */
export function checkCaller(route, actor, request) {
  if (actor.locked && !route.whileLocked?.(request)) {
    throw new Refusal('session_locked', 'The app is locked. Enter your PIN to go on.', { status: 423 });
  }
  if (!route.roles.includes(actor.role))
    throw forbidden('role_not_allowed', 'Your role does not allow this.');
}

async function enterWard(route, { db, actor }, request) {
  const source = route.ward.find(({ part, field }) => isId(request[part]?.[field]));
  if (!source) return null;
  const wardId = await wardOfRecord(db, source.record, request[source.part][source.field]);
  if (!wardId) throw notFound(source.record);
  if (source.or && !actor.ward_ids.includes(wardId)) {
    const otherId = await wardOfRecord(db, source.or, request[source.part][source.field]);
    if (actor.ward_ids.includes(otherId)) return otherId;
  }
  if (!(route.forPastMembers?.(request) && actor.past_ward_ids.includes(wardId))) checkMember(actor, wardId);
  return wardId;
}

/** Checks a request's ids, ward and input against its route, and gives the ward's id. */
export async function admit(route, ctx, request) {
  if (!Object.values(request.params).every(isId)) throw notFound('record');
  const wardId = await enterWard(route, ctx, request);
  if (route.query) checkInput(route.query, request.query);
  if (route.method !== 'get') checkInput(route.body ?? NOTHING, request.body);

  if (!wardId && route.ward.some((source) => !source.optional)) {
    const names = route.ward.map((source) => source.field).join(' or ');
    throw new Refusal('invalid_input', `Give a ${names}.`, { status: 400 });
  }
  return wardId;
}
