import { itemTitle, quantityParts, stillDue } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useWardLevels } from '../../hooks/orders';
import { dotted } from '../../utils/wording';
import { Figure, LevelBar, Pill, RestrictedPill, Row, Text } from '../common';
import { levelsText } from './orderText';

function InStock({ item }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption">{levelsText(t, useWardLevels(item.id), item)}</Text>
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
