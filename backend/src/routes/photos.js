import { EVERYONE, photoUploadSchema } from '@twinlatch/rules';
import { singleFile } from '../middleware/upload.js';
import { getPhoto, savePhoto } from '../services/photos.js';
import { route, wardOf } from './declare.js';

const MAX_MEGABYTES = 8;

export const photoRoutes = [
  route.post(
    '/photos',
    {
      roles: EVERYONE,
      ward: wardOf('ward', 'body.ward_id'),
      before: [singleFile(MAX_MEGABYTES)],
      body: photoUploadSchema,
    },
    (ctx, { file }) => savePhoto(ctx, file),
  ),
  route.get('/photos/:id', { roles: EVERYONE, ward: wardOf('photo') }, (ctx, { params }) =>
    getPhoto(ctx, params.id),
  ),
];
