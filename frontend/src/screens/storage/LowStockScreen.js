import { formatQuantity, isLow, isManager, itemTitle, usableQuantity } from '@twinlatch/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Inline,
  Notice,
  Panel,
  Pill,
  QueryList,
  Screen,
  Tappable,
} from '../../components/common';
import { placeName } from '../../components/stock/ItemIdentity';
import { StockLevel } from '../../components/storage/CompartmentCard';
import { useToday } from '../../hooks/clock';
import { useSuggestedOrder } from '../../hooks/orders';
import { useUser } from '../../hooks/session';
import { useShownStock } from '../../hooks/storage';

const useWords = () => useTranslation(undefined, { keyPrefix: 'storage' }).t;

/** Unit by unit and the emptiest first, each with the compartment that has most of the same item to `spare`, if any has. */
function lowCompartments(compartments, today) {
  const usable = ({ lots }) => usableQuantity(lots, today);
  const surplus = (compartment) => usable(compartment) - compartment.par_level;
  const spareFor = ({ item_id: itemId }) =>
    compartments
      .filter((other) => other.item_id === itemId && surplus(other) > 0)
      .sort((a, b) => surplus(b) - surplus(a))[0];
  return compartments
    .filter((compartment) => isLow(compartment, today))
    .sort(
      (a, b) => a.unit_name.localeCompare(b.unit_name) || usable(a) / a.par_level - usable(b) / b.par_level,
    )
    .map((compartment) => ({ ...compartment, spare: spareFor(compartment) }));
}

function LowCard({ compartment, onOrder, today, navigation }) {
  const t = useWords();
  const { id, item, spare } = compartment;
  const unusable = compartment.quantity - usableQuantity(compartment.lots, today);
  const words = (key, quantity) =>
    t(`lowStock.${key}`, { quantity: formatQuantity(quantity, item), place: spare && placeName(spare) });
  const transfer = {
    label: t('actions.transfer'),
    spoken: t('actionOn', { action: t('actions.transfer'), what: itemTitle(item) }),
    onPress: () => navigation.push('Transfer', { compartmentId: spare.id, toId: id }),
  };
  return (
    <Panel gap="sm">
      <Tappable onPress={() => navigation.push('Compartment', { id })}>
        <StockLevel compartment={compartment} today={today} />
      </Tappable>
      {unusable + onOrder > 0 && (
        <Inline wrap gap="xs">
          {unusable > 0 && <Pill tone="danger" label={words('unusable', unusable)} />}
          {onOrder > 0 && <Pill tone="action" icon="cart" label={words('onOrder', onOrder)} />}
        </Inline>
      )}
      {spare && (
        <Notice icon="swap-horizontal" action={transfer}>
          {words('elsewhere', usableQuantity(spare.lots, today))}
        </Notice>
      )}
    </Panel>
  );
}

export function LowStockScreen({ navigation }) {
  const t = useWords();
  const today = useToday();
  const manages = isManager(useUser());
  const stock = useShownStock();
  const suggested = useSuggestedOrder().data;
  const rows = useMemo(
    () => stock.data && lowCompartments(stock.data.compartments, today),
    [stock.data, today],
  );
  const count = rows?.length;
  const footer = count > 0 && (
    <ActionButton
      grow
      icon="cart"
      label={t(manages ? 'lowStock.order' : 'lowStock.seeOrders')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Orders', params: { view: 'suggested' } })}
    />
  );
  return (
    <Screen
      scroll={false}
      title={t('actions.low')}
      subtitle={count > 0 && t('lowStock.subtitle', { count })}
      footer={footer}
    >
      <QueryList
        apart
        query={stock}
        rows={rows}
        headingOf={(compartment) => compartment.unit_name}
        empty={{
          icon: 'checkmark',
          tone: 'success',
          title: t('lowStock.emptyTitle'),
          message: t('lowStock.emptyMessage'),
        }}
        renderRow={(compartment) => (
          <LowCard
            compartment={compartment}
            onOrder={suggested?.find((line) => line.item_id === compartment.item_id)?.on_order ?? 0}
            today={today}
            navigation={navigation}
          />
        )}
      />
    </Screen>
  );
}
