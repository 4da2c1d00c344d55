export const USER_STATUSES = ['active', 'invited', 'inactive'];

export const AUDIT_TOPICS = ['sign_ins', 'people', 'wards', 'items', 'patients', 'imports', 'exports'];

/** Where an account stands: erased, or one of USER_STATUSES. */
export function userStatus(user) {
  if (user.erased_at) return 'erased';
  if (!user.active) return 'inactive';
  return user.last_signed_in_at ? 'active' : 'invited';
}
