import { formatChange, formatQuantity, quantityParts } from '@twinlatch/rules';

export const KIND_ICONS = {
  count: 'clipboard',
  access_count: 'lock-open',
  skipped_lot: 'help-circle',
  refused_entry: 'cloud-offline',
  late_entry: 'time',
  disputed: 'hand-left',
  disowned: 'finger-print',
  report: 'flag',
  reopened: 'arrow-undo',
};

/** A kind, or the variety of it that reads differently. */
function varietyOf({ kind, handover, details }) {
  if (kind === 'count' && handover) return 'handover';
  if (kind === 'refused_entry') return `refused_${details.request.type}`;
  if (kind === 'late_entry' && details.follows) return 'booked_twice';
  return details.skip_reason === 'damaged' ? 'damaged_lot' : kind;
}

export const kindName = (t, discrepancy) => t(`discrepancies.kinds.${varietyOf(discrepancy)}.name`);

/** What happened, in a sentence. */
export function storyOf(t, discrepancy) {
  const { item, counted, expected, difference, lot, signature } = discrepancy;
  const amount = (quantity) => formatQuantity(quantity ?? 0, item);
  const known = counted === null ? 0 : counted - expected - difference;
  const story = t(`discrepancies.kinds.${varietyOf(discrepancy)}.story`, {
    context: discrepancy.kind === 'report' && counted !== null ? 'counted' : undefined,
    name: discrepancy.raised_by_name,
    counted: amount(counted),
    expected: amount(expected),
    amount: amount(Math.abs(difference)),
    lot: lot ? t('discrepancies.lot', { lot }) : t('discrepancies.olderStock'),
    requester: signature?.requester_name,
  });
  return known ? `${story} ${t('discrepancies.beyond', { known: signedAmount(known, item) })}` : story;
}

/** A difference as the props of a Figure. Red is for what is missing. */
export function differenceFigure(difference, item) {
  const tone = { '-1': 'danger', 0: 'muted', 1: 'warning' }[Math.sign(difference)];
  return { amount: formatChange(difference, item), unit: quantityParts(difference, item).unit, tone };
}

export function signedAmount(difference, item) {
  const { amount, unit } = differenceFigure(difference, item);
  return `${amount} ${unit}`;
}
