import { forbidden } from './refusal.js';

export const ROLES = ['nurse', 'pharmacist', 'admin'];
export const EVERYONE = ROLES;
export const MANAGERS = ['pharmacist', 'admin'];
export const ADMINS = ['admin'];

export const REMOVED_USER = 'removed user';

export const isManager = (user) => MANAGERS.includes(user.role);
export const isAdmin = (user) => ADMINS.includes(user.role);

export function checkMember(user, wardId) {
  if (!user.ward_ids.includes(wardId))
    throw forbidden('not_ward_member', 'You are not a member of that ward.');
}
