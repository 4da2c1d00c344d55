export const WARD_NAMES = { surgical: 'Ward 4 · Surgical', medical: 'Ward 7 · Medical' };

const { surgical, medical } = WARD_NAMES;

const user = (login, name, role, pin, wards) => ({
  name,
  email: `${login}@twinlatch.test`,
  role,
  pin,
  wards,
});

/** `wards` holds names. The new admin has no ward and no PIN yet, so shows a first day's set-up. */
export const DEMO_USERS = [
  user('amara', 'Amara Okafor', 'nurse', '482915', [surgical]),
  user('jonas', 'Jonas Berg', 'nurse', '730264', [surgical]),
  user('mei', 'Mei Tanaka', 'nurse', '915738', [surgical]),
  user('rania', 'Rania Haddad', 'pharmacist', '264801', [surgical, medical]),
  user('david', 'David Novak', 'pharmacist', '507193', [surgical, medical]),
  user('sofia', 'Sofia Marques', 'nurse', '638420', [medical]),
  user('kwame', 'Kwame Boateng', 'nurse', '159374', [medical]),
  user('admin', 'Nora Lindqvist', 'admin', '846027', [surgical, medical]),
  user('newadmin', 'Leo Fontaine', 'admin', null, []),
];
