import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromApp } from '../support/phone.js';
import { openScene } from './scene.js';

const { draftName } = await fromApp('store/drafts');
const { ward, phoneOf } = await openScene();

test('a half-done count outlasts a colleague’s turn and a restart, and goes when its author signs out', async () => {
  const [hers, his] = [ward.nurse, ward.colleague].map(({ id }) => draftName(id, 'count/cabinet'));
  const phone = await phoneOf(ward.nurse);
  await phone.device.drafts.keep(hers, { A1: '7' });
  await phone.device.actions.lock();
  await phone.signIn(ward.colleague);
  await phone.device.drafts.keep(his, { A1: '8' });
  await phone.device.actions.signOut();
  await phone.restart();
  assert.deepEqual(phone.device.drafts.store.getState(), { [hers]: { A1: '7' } });
});
