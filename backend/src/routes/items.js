import {
  barcodeSchema,
  EVERYONE,
  itemChangeSchema,
  itemSchema,
  MANAGERS,
  searchQuerySchema,
} from '@twinlatch/rules';
import { linkBarcode } from '../services/barcodes.js';
import { changeItem, createItem, getItem, listItems } from '../services/items.js';
import { NO_WARD, route } from './declare.js';

const everyone = { roles: EVERYONE, ward: NO_WARD };
const managers = { roles: MANAGERS, ward: NO_WARD };

export const itemRoutes = [
  route.get('/items', { ...everyone, query: searchQuerySchema }, (ctx, { query }) => listItems(ctx, query)),
  route.get('/items/:id', everyone, (ctx, { params }) => getItem(ctx, params.id)),
  route.post('/items', { ...managers, body: itemSchema }, (ctx, { body }) => createItem(ctx, body)),
  route.patch(
    '/items/:id',
    { ...managers, body: itemChangeSchema, witnessed: true },
    (ctx, { params, body }) => changeItem(ctx, params.id, body),
  ),
  route.post('/items/:id/barcodes', { ...managers, body: barcodeSchema }, (ctx, { params, body }) =>
    linkBarcode(ctx, params.id, body),
  ),
];
