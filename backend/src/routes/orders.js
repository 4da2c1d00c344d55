import {
  deliverySchema,
  EVERYONE,
  MANAGERS,
  ORDER_STEPS,
  orderChangeSchema,
  orderFileQuerySchema,
  orderQuerySchema,
  orderSchema,
  orderStepSchema,
} from '@twinlatch/rules';
import { receiveDelivery } from '../services/deliveries.js';
import {
  createOrder,
  editOrder,
  exportOrder,
  getOrder,
  getSuggestedOrder,
  listOrders,
  stepOrder,
} from '../services/orders.js';
import { route, wardOf } from './declare.js';

const members = { roles: EVERYONE, ward: wardOf('order') };
const managers = { roles: MANAGERS, ward: wardOf('order') };

export const orderRoutes = [
  route.get('/wards/:id/suggested-order', { roles: EVERYONE, ward: wardOf('ward') }, getSuggestedOrder),
  route.get(
    '/orders',
    { roles: EVERYONE, ward: wardOf('ward', 'query.ward_id'), query: orderQuerySchema },
    (ctx, { query }) => listOrders(ctx, query),
  ),
  route.post(
    '/orders',
    { roles: MANAGERS, ward: wardOf('ward', 'body.ward_id'), body: orderSchema },
    (ctx, { body }) => createOrder(ctx, body),
  ),
  route.get('/orders/:id', members, (ctx, { params }) => getOrder(ctx, params.id)),
  route.get('/orders/:id/export', { ...members, query: orderFileQuerySchema }, (ctx, { params, query }) =>
    exportOrder(ctx, params.id, query.format),
  ),
  route.patch('/orders/:id', { ...managers, body: orderChangeSchema }, (ctx, { params, body }) =>
    editOrder(ctx, params.id, body),
  ),
  ...ORDER_STEPS.map((step) =>
    route.post(`/orders/:id/${step}`, { ...managers, body: orderStepSchema }, (ctx, { params, body }) =>
      stepOrder(ctx, params.id, step, body),
    ),
  ),
  route.post(
    '/orders/:id/receive',
    { ...managers, body: deliverySchema, witnessed: true },
    (ctx, { params, body }) => receiveDelivery(ctx, params.id, body),
  ),
];
