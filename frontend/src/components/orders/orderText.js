import { formatDay, formatQuantity, quantityParts } from '@twinlatch/rules';
import { dotted } from '../../utils/wording';

export const STAGE_LOOKS = {
  draft: { icon: 'create', tone: 'neutral' },
  submitted: { icon: 'hourglass', tone: 'warning' },
  approved: { icon: 'checkmark-circle', tone: 'action' },
  partial: { icon: 'download', tone: 'action' },
  received: { icon: 'checkmark-done', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
  closed: { icon: 'archive', tone: 'neutral' },
};

/** `['3 tablets left', 'par 5, max 20']` */
export function levelsParts(t, levels, item) {
  const [par, max] = [levels.par_level, levels.max_level].map((level) => quantityParts(level, item).amount);
  return [
    t('orders.line.left', { quantity: formatQuantity(levels.usable, item) }),
    t('storage.levels', { par, max }),
  ];
}

/** Those in one line, from what `useWardLevels` gives. */
export function levelsText(t, levels, item) {
  if (levels === null) return t('orders.line.noCompartment');
  return levels ? dotted(...levelsParts(t, levels, item)) : '';
}

/** "Lot K12 · expires 31 Mar 2028", with whichever of the two it has. */
export const lotText = (t, { lot, expiry }) =>
  dotted(
    lot && t('common.stock.lot', { lot }),
    expiry && t('orders.delivery.expires', { day: formatDay(expiry) }),
  );
