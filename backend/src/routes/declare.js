/**
 * A route is data, so that its permission can be read here and walked by a test. Options:
 *
 * - `roles`: who may call it, or ANYONE for a call that needs no token.
 * - `ward`: where the request names its ward, or NO_WARD. Of several places, the first present counts.
 *   The caller must be a member, and the service finds the ward in `ctx.wardId`.
 * - `query`, `body`: schemas from the rules workspace.
 * - `witnessed`: it takes a `witness`, and can be previewed and sent for approval.
 * - `whileLocked(request)`, `forPastMembers(request)`: the exceptions that the offline queue needs.
 * - `before`: Express middleware to run first, such as an upload reader.
 */
const declare = (method) => (path, options, handle) => {
  if (options.roles === undefined || !options.ward)
    throw new Error(`${method} ${path} must state its roles and ward.`);
  return { ...options, method, path, ward: [options.ward].flat(), handle };
};

export const route = {
  get: declare('get'),
  post: declare('post'),
  patch: declare('patch'),
  delete: declare('delete'),
};

export const ANYONE = null;
export const NO_WARD = [];

/**
 * The ward of the `record` whose id the request holds at `place`, as in `wardOf('unit', 'body.unit_id')`.
 * `or` names a second kind of record with the same id, whose ward's members are let in too.
 */
export function wardOf(record, place = 'params.id', { optional = false, or } = {}) {
  const [part, field] = place.split('.');
  return { record, part, field, optional, or };
}
