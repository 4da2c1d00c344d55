import { arrivingFor, formatQuantity, isShortDated, itemTitle } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { usePlacesOf } from '../../hooks/orders';
import { makeStyles } from '../../theme';
import { dotted } from '../../utils/wording';
import { Disc, Icon, RestrictedPill, Row, Stack, Tappable, Text } from '../common';
import { lotText } from './orderText';
import { ShortDatedPill } from './ShortDatedPill';

function CheckedLot({ lot: { line, arrival }, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const place = usePlacesOf()(line.item_id)?.find(({ id }) => id === arrival.compartment_id);
  const label = lotText(t, arrival);
  return (
    <Tappable onPress={onPress} style={styles.lot}>
      <Icon name="checkmark-circle" tone="success" size="inline" />
      <Stack grow gap="xxs">
        <Text variant="label">{dotted(formatQuantity(arrival.qty, line.item), place?.label)}</Text>
        {Boolean(label) && <Text variant="caption">{label}</Text>}
        {isShortDated(arrival, today) && <ShortDatedPill />}
      </Stack>
      <Text variant="label" tone="action" style={styles.edit}>
        {t('common.edit')}
      </Text>
    </Tappable>
  );
}

/** An order's line with what would still be due after this delivery, over the lots checked in for it. */
export function DeliveryLine({ line, delivery, onEdit }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.line' });
  const { item } = line;
  const due = line.qty - line.received_qty - arrivingFor(line, delivery.arrivals);
  const [key, tone] = { 1: ['due', 'text'], 0: ['complete', 'success'], '-1': ['excess', 'warning'] }[
    Math.sign(due)
  ];
  return (
    <>
      <Row
        title={itemTitle(item)}
        pills={<RestrictedPill item={item} />}
        caption={item.form}
        trailing={<Disc icon={due > 0 ? 'add' : 'checkmark'} tone={due > 0 ? 'action' : 'success'} />}
        onPress={() => onEdit(delivery.newLot(line))}
      >
        <Text variant="note" tone={tone}>
          {t(key, { amount: formatQuantity(Math.abs(due), item) })}
        </Text>
      </Row>
      {delivery.lots
        .filter((lot) => lot.line.item_id === line.item_id)
        .map((lot, index) => (
          <CheckedLot key={index} lot={lot} onPress={() => onEdit({ ...lot, line, replaces: lot })} />
        ))}
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  lot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  edit: { flexShrink: 0 },
}));
