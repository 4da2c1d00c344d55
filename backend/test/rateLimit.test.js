import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openHospital } from '../../test/support/hospital.js';

const hospital = await openHospital({ settings: { rateLimitPerMinute: 10 } });

test('a user over the limit is told when to try again, and a colleague at the same address goes on', async () => {
  const [busy, colleague] = await Promise.all(
    ['Amara', 'Jonas'].map((name) => hospital.hire(name, { pin: null })),
  );
  await Promise.all(Array.from({ length: 10 }, () => busy.get('/me')));
  const { status, headers, body } = await busy.send('GET', '/me');
  assert.deepEqual([status, body.code], [429, 'too_many_requests']);
  assert.ok(Number(headers.get('retry-after')) > 0);
  assert.equal((await colleague.get('/me')).id, colleague.id);
});
