import { IMPORT_KINDS, IMPORT_MEGABYTES, importFormSchema, MANAGERS } from '@twinlatch/rules';
import { singleFile } from '../middleware/upload.js';
import { importFile } from '../services/importing/importFile.js';
import { getProgress } from '../services/importing/pacing.js';
import { templateFor } from '../services/importing/templates.js';
import { NO_WARD, route, wardOf } from './declare.js';

const managers = { roles: MANAGERS, ward: NO_WARD };

const upload = (kind) => ({
  roles: MANAGERS,
  ward: wardOf('ward', 'body.ward_id', { optional: kind === 'items' }),
  before: [singleFile(IMPORT_MEGABYTES)],
  body: importFormSchema,
});

export const importRoutes = [
  ...IMPORT_KINDS.flatMap((kind) => [
    route.post(`/imports/${kind}`, upload(kind), (ctx, { body, file }) =>
      importFile(ctx, kind, body, file.buffer),
    ),
    route.get(`/imports/${kind}/template`, managers, () => templateFor(kind)),
  ]),
  route.get('/imports/:id/progress', managers, (ctx, { params }) => getProgress(ctx, params.id)),
];
