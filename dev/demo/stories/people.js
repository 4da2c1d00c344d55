// Accounts in every state: invited, deactivated, and asking for deletion.
export function plan(demo) {
  const { admin, kwame } = demo.people;
  const invite = (name, ward) =>
    admin.post('/users', {
      name,
      email: `${name.split(' ')[0].toLowerCase()}@twinlatch.test`,
      role: 'nurse',
      ward_ids: [ward.id],
    });

  let leaver;
  demo.on(30, '09:10', async () => (leaver = await invite('Henrik Aune', demo.medical)));
  demo.on(9, '15:40', () => admin.patch(`/users/${leaver.id}`, { active: false }));
  demo.on(2, '10:25', () => invite('Ingrid Solberg', demo.surgical));
  demo.ago(190, () => kwame.post('/me/deletion-request'));
}
