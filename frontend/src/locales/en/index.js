import activity from './activity.json';
import admin from './admin.json';
import catalog from './catalog.json';
import common from './common.json';
import connection from './connection.json';
import consumables from './consumables.json';
import counts from './counts.json';
import discrepancies from './discrepancies.json';
import dispense from './dispense.json';
import home from './home.json';
import imports from './imports.json';
import insights from './insights.json';
import iv from './iv.json';
import orders from './orders.json';
import patients from './patients.json';
import profile from './profile.json';
import register from './register.json';
import scan from './scan.json';
import session from './session.json';
import storage from './storage.json';
import transfers from './transfers.json';
import unused from './unused.json';
import witness from './witness.json';

export const en = {
  activity,
  admin,
  catalog,
  common,
  connection,
  consumables,
  counts,
  discrepancies,
  dispense,
  home,
  imports,
  insights,
  iv,
  orders,
  patients,
  profile,
  register,
  scan,
  session,
  storage,
  transfers,
  unused,
  witness,
};
