import { notFound } from '@twinlatch/rules';
import { Download } from '../lib/download.js';
import { offThread } from '../lib/offThread.js';
import { getUnit } from './stock.js';

const SHELF_LABELS = new URL('../views/shelfLabels.js', import.meta.url);

export async function getShelfLabels(ctx, unitId, { compartment_id: onlyId }) {
  const { name, compartments } = await getUnit(ctx, unitId);
  const wanted = compartments.filter(({ id }) => id === (onlyId ?? id));
  if (!wanted.length) throw notFound('compartment');
  return new Download(`${name} labels.pdf`, await offThread(SHELF_LABELS, 'renderShelfLabels', name, wanted));
}
