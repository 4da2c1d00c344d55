import { useNavigation } from '@react-navigation/native';
import { mayApprove, orderStage } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useOrders } from '../../hooks/orders';
import { useUser } from '../../hooks/session';
import { useTimeText } from '../../hooks/timeText';
import { dotted, shortName } from '../../utils/wording';
import { Pill, QueryList, Row, Text } from '../common';
import { STAGE_LOOKS } from './orderText';

function OrderRow({ order }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const navigation = useNavigation();
  const { when } = useTimeText();
  const stage = orderStage(order);
  const items = order.first_items.map((item) => item.name).join(', ');
  const others = order.line_count - order.first_items.length;
  const standing = t(mayApprove(useUser(), order) ? 'list.yours' : `stages.${stage}`);
  return (
    <Row
      {...STAGE_LOOKS[stage]}
      title={t('number', order)}
      pills={<Pill tone={STAGE_LOOKS[stage].tone} label={standing} />}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    >
      <Text>{others ? t('list.andMore', { items, count: others }) : items}</Text>
      <Text variant="caption">{dotted(shortName(order.created_by_name), when(order.created_at))}</Text>
      {stage === 'partial' && (
        <Text variant="note" tone="warning">
          {t('list.due', { count: order.line_count - order.filled_count })}
        </Text>
      )}
    </Row>
  );
}

/** The ward's open or closed orders. */
export function OrderList({ status, header }) {
  const { t } = useTranslation(undefined, { keyPrefix: `orders.list.${status}` });
  return (
    <QueryList
      query={useOrders(status)}
      header={header}
      renderRow={(order) => <OrderRow order={order} />}
      empty={{ icon: 'cart', title: t('emptyTitle'), message: t('emptyMessage') }}
    />
  );
}
