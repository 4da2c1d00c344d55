import { badField, HOUR, PHOTO_EDGE, Refusal } from '@twinlatch/rules';
import sharp from 'sharp';
import { Download } from '../lib/download.js';
import { countPhotosSince, findPhoto, insertPhoto } from '../models/photos.js';
import { wardOfRecord } from '../models/recordWards.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;
const PHOTOS_AN_HOUR = 60;

/** Drawing the picture afresh proves that it is one, and leaves its location and camera details behind. */
async function redraw(upload) {
  try {
    const image = sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true });
    if (!FORMATS.includes((await image.metadata()).format)) return null;
    return await image
      .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    return null;
  }
}

export async function savePhoto(ctx, file) {
  if ((await countPhotosSince(ctx.db, ctx.actor.id, new Date(ctx.now - HOUR))) >= PHOTOS_AN_HOUR) {
    const message = `You can send ${PHOTOS_AN_HOUR} photos an hour. Try again later, or go on without this one.`;
    throw new Refusal('too_many_photos', message, { status: 429 });
  }
  const jpeg = await redraw(file.buffer);
  if (!jpeg) {
    const message = `That is not a whole JPEG, PNG or WebP picture of at most ${MAX_MEGAPIXELS} megapixels.`;
    throw badField('file', 'not_an_image', message);
  }
  return { photo_path: `/photos/${(await insertPhoto(ctx, jpeg)).id}` };
}

export const getPhoto = async ({ db }, id) =>
  new Download('photo.jpg', (await findPhoto(db, id)).jpeg, { inline: true });

/** A record may point only to a photo of its own ward. */
export async function checkPhoto({ db, wardId }, path) {
  if (path && (await wardOfRecord(db, 'photo', path.split('/').pop())) !== wardId)
    throw badField('photo_path', 'photo_not_found', 'That photo was not uploaded on this ward.');
}
