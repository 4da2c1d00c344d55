import { useNavigation } from '@react-navigation/native';
import { formatQuantity, isShortDated, itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useTimeText } from '../../hooks/timeText';
import { makeStyles } from '../../theme';
import { dotted } from '../../utils/wording';
import { Pill, Row, RowGroup, Stack, Text } from '../common';
import { lotText, STAGE_LOOKS } from './orderText';
import { ShortDatedPill } from './ShortDatedPill';

const EVENT_LOOKS = {
  ...STAGE_LOOKS,
  created: { icon: 'add', tone: 'neutral' },
  edited: STAGE_LOOKS.draft,
  submitted: { icon: 'paper-plane', tone: 'action' },
  sent_back: { icon: 'arrow-undo', tone: 'warning' },
  received: { icon: 'download', tone: 'success' },
  corrected: { icon: 'swap-horizontal', tone: 'warning' },
};
const SIGNATURE_TONES = { awaiting: 'warning', signed: 'restricted', disputed: 'danger' };

function DeliveryFlag({ entries }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.delivery' });
  if (entries[0].reversed_by) return <Pill label={t('reversed')} />;
  const { status, witness_name: name } = entries.find((entry) => entry.signature)?.signature ?? {};
  return SIGNATURE_TONES[status] ? <Pill tone={SIGNATURE_TONES[status]} label={t(status, { name })} /> : null;
}

function DeliveredLot({ entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dayOf } = useTimeText();
  return (
    <Stack gap="xxs" style={styles.lot}>
      <Text variant="note">
        {t('orders.delivery.line', {
          item: itemTitle(entry.item),
          quantity: formatQuantity(entry.quantity, entry.item),
        })}
      </Text>
      <Text variant="caption">{lotText(t, entry) || t('common.stock.noLot')}</Text>
      {isShortDated(entry, dayOf(entry.created_at)) && <ShortDatedPill />}
    </Stack>
  );
}

/** Newest first. A delivery leads to its entry, where it can be corrected. */
export function OrderTimeline({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { when } = useTimeText();
  const rows = order.timeline.map((event) => {
    const id = event.operation_id;
    const delivered = order.entries.filter((entry) => entry.client_id === id && entry.type === 'receive');
    return (
      <Row
        key={event.id}
        {...EVENT_LOOKS[event.kind]}
        title={t(`orders.events.${event.kind}`)}
        pills={delivered.length > 0 && <DeliveryFlag entries={delivered} />}
        caption={dotted(event.user_name, when(event.created_at))}
        onPress={id ? () => navigation.navigate('Entry', { id }) : undefined}
      >
        {Boolean(event.reason) && <Text variant="note">{event.reason}</Text>}
        {delivered.map((entry) => (
          <DeliveredLot key={entry.id} entry={entry} />
        ))}
      </Row>
    );
  });
  return <RowGroup>{rows.reverse()}</RowGroup>;
}

const useStyles = makeStyles(({ space }) => ({ lot: { paddingTop: space.sm } }));
