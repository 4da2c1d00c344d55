import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { countingOn } from '../../test/support/counting.js';
import { openHospital, PARACETAMOL } from '../../test/support/hospital.js';

const hospital = await openHospital();
const [ward, nextDoor] = [await hospital.openWard(), await hospital.openWard()];
const { count, openOn, resolve } = countingOn(hospital, ward);

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const small = await picture(8, 8).png().toBuffer();

function upload(content, { person = ward.nurse, wardId = ward.id } = {}) {
  const form = new FormData();
  form.set('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  form.set('ward_id', wardId);
  return person.post('/photos', form);
}

test('a photo is turned upright, cut to 1600 px and kept without its metadata', async () => {
  const taken = picture(2000, 1000)
    .withExif({ IFD0: { Artist: 'Amara' } })
    .withMetadata({ orientation: 6 });
  const sent = await taken.jpeg().toBuffer();
  assert.ok(sent.includes('Amara'));

  const { headers, body } = await ward.colleague.send('GET', (await upload(sent)).photo_path);
  const { width, height, exif } = await sharp(body).metadata();
  assert.deepEqual([headers.get('content-type'), width, height, exif], ['image/jpeg', 800, 1600, undefined]);
});

test('text, a drawing, half a picture and a file over 8 MB are refused', async () => {
  const whole = await picture(600, 600).jpeg().toBuffer();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const content of ['hello', '', drawing, whole.subarray(0, whole.length / 2)])
    await assert.rejects(upload(content), { code: 'not_an_image' });
  await assert.rejects(upload(Buffer.alloc(8 * 1024 * 1024 + 1)), { status: 413 });
});

test('a photo is for its own ward’s members and records only', async () => {
  const own = await upload(small);
  const theirs = await upload(small, { person: nextDoor.nurse, wardId: nextDoor.id });
  await assert.rejects(nextDoor.nurse.get(own.photo_path), { status: 403 });
  await assert.rejects(upload(small, { person: nextDoor.nurse }), { status: 403 });
  assert.equal((await fetch(hospital.url + own.photo_path)).status, 401);

  const shelf = await ward.stock(PARACETAMOL, 8);
  await count(shelf, 7);
  const [open] = await openOn(shelf);
  await assert.rejects(resolve(open, theirs), { code: 'photo_not_found' });
  await assert.rejects(resolve(open, { photo_path: 'shelf.jpg' }), { code: 'invalid_input' });
  assert.equal((await resolve(open, own)).photo_path, own.photo_path);
});

test('one person can send 60 photos an hour', async () => {
  const asColleague = { person: ward.colleague };
  await Promise.all(Array.from({ length: 60 }, () => upload(small, asColleague)));
  await assert.rejects(upload(small, asColleague), { status: 429, code: 'too_many_photos' });
});
