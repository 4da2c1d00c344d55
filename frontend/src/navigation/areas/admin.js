import { ADMINS, MANAGERS } from '@twinlatch/rules';
import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { PeopleScreen } from '../../screens/admin/PeopleScreen';
import { PersonFormScreen } from '../../screens/admin/PersonFormScreen';
import { PersonScreen } from '../../screens/admin/PersonScreen';
import { ProfileScreen } from '../../screens/admin/ProfileScreen';
import { WardFormScreen } from '../../screens/admin/WardFormScreen';
import { WardsScreen } from '../../screens/admin/WardsScreen';
import { ImportScreen } from '../../screens/imports/ImportScreen';

const admins = { roles: ADMINS, wardless: true };

export const adminScreens = {
  Profile: { component: ProfileScreen, path: 'profile', wardless: true },
  People: { ...admins, component: PeopleScreen, path: 'people' },
  Person: { ...admins, component: PersonScreen, path: 'person' },
  PersonForm: { ...admins, component: PersonFormScreen, path: 'person-form' },
  Wards: { ...admins, component: WardsScreen, path: 'wards' },
  WardForm: { ...admins, component: WardFormScreen, path: 'ward-form' },
  AuditLog: { ...admins, component: AuditLogScreen, path: 'audit-log' },
  Import: { component: ImportScreen, path: 'import', roles: MANAGERS, wardless: true },
};
