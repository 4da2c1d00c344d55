import { formatQuantity, isLow, itemTitle, quantityParts, stillDue, usableQuantity } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { usePlacesOf, useWardLevels } from '../../hooks/orders';
import { dotted } from '../../utils/wording';
import { Figure, LevelBar, Pill, RestrictedPill, Row, Text } from '../common';
import { placeName } from '../stock/ItemIdentity';
import { levelsText } from './orderText';

/** The ward's total can be above par while one of the item's compartments is below it. */
function LowCompartments({ item }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.line' });
  const today = useToday();
  const compartments = usePlacesOf()(item.id) ?? [];
  if (compartments.length < 2) return null;
  return compartments
    .filter((compartment) => isLow(compartment, today))
    .map((compartment) => (
      <Text key={compartment.id} variant="note" tone="warning">
        {t('lowIn', {
          compartment: placeName(compartment),
          quantity: formatQuantity(usableQuantity(compartment.lots, today), item),
        })}
      </Text>
    ));
}

function InStock({ item }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption">{levelsText(t, useWardLevels(item.id), item)}</Text>
      <LowCompartments item={item} />
      {!item.active && <Pill tone="danger" label={t('orders.line.inactive')} />}
    </>
  );
}

function Progress({ line, ended }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.line' });
  const said = (key, quantity) =>
    quantity > 0 && t(key, { amount: quantityParts(quantity, line.item).amount });
  const due = stillDue(line);
  const waitingTone = ended ? 'neutral' : 'warning';
  return (
    <>
      <Text variant="note" tone={due ? waitingTone : 'success'}>
        {dotted(
          said('received', line.received_qty),
          said(ended ? 'notSupplied' : 'due', due),
          said('excess', line.received_qty - line.qty),
        )}
      </Text>
      {due > 0 && line.received_qty > 0 && (
        <LevelBar tone="success" value={line.received_qty} max={line.qty} />
      )}
    </>
  );
}

/** Before approval a line is set against the ward's stock, and afterwards against what has come. */
export function OrderLine({ order, line }) {
  const { item } = line;
  const ended = order.status === 'cancelled';
  return (
    <Row
      title={itemTitle(item)}
      caption={item.form}
      pills={<RestrictedPill item={item} />}
      trailing={<Figure {...quantityParts(line.qty, item)} />}
    >
      {order.approved_by ? <Progress line={line} ended={ended} /> : !ended && <InStock item={item} />}
    </Row>
  );
}
