import { planTopUp } from '@twinlatch/rules';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Choices,
  Message,
  NeedsConnection,
  NeedsConnectionList,
  NotLoaded,
  Screen,
  Text,
} from '../../components/common';
import { DrawerNeed } from '../../components/transfers/DrawerNeed';
import { useTransferForm } from '../../components/transfers/useTransferForm';
import { SaveButton } from '../../components/witness/SaveButton';
import { useToday } from '../../hooks/clock';
import { useShownStock } from '../../hooks/storage';

const offersOf = ({ compartment: to, picks }) =>
  picks.map((pick) => ({ ...pick, key: to.id + pick.lot.id, item: to.item, to }));

/** The ward's stock, once it has been read since the screen opened. The kept copy can be hours old. */
function useFreshStock() {
  const stock = useShownStock();
  const [keptAt] = useState(stock.dataUpdatedAt);
  return stock.dataUpdatedAt === keptAt ? { ...stock, data: undefined } : stock;
}

function PickList({ cart, units, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'transfers.topUp' });
  const today = useToday();
  const [toMax, setToMax] = useState(false);
  // The figures must not change while the nurse is away fetching them.
  const [opened] = useState({ cart, units, today });
  const needs = useMemo(() => planTopUp(opened.cart, opened.units, opened.today, { toMax }), [opened, toMax]);
  const form = useTransferForm(needs.flatMap(offersOf), {
    reason: t('reason'),
    label: t('label', cart),
    done: t('done', cart),
  });
  const scopes = [false, true].map((value) => ({ value, label: t(value ? 'toMax' : 'belowPar') }));
  const isUnmet = ({ compartment, short }) => compartment.max_level - short < compartment.par_level;

  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={cart.name}
      unsaved={form.unsaved}
      footer={form.moves.length > 0 && <SaveButton {...form.button} />}
    >
      <NeedsConnectionList
        apart
        what={t('what')}
        header={
          <>
            <Choices unlabelled label={t('scope')} options={scopes} value={toMax} onChange={setToMax} />
            {form.moves.length > 0 && <Text variant="caption">{t('howTo')}</Text>}
          </>
        }
        rows={needs}
        keyOf={(need) => need.compartment.id}
        renderRow={(need) => (
          <DrawerNeed need={need} moves={form.moves.filter((move) => move.to === need.compartment)} />
        )}
        ListEmptyComponent={
          <Message
            icon="checkmark"
            tone="success"
            title={t('emptyTitle')}
            message={t(toMax ? 'full' : 'atPar')}
          />
        }
        footer={
          needs.some(isUnmet) && (
            <ActionButton
              kind="soft"
              icon="cart"
              label={t('toOrders')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Orders', params: { view: 'suggested' } })}
            />
          )
        }
      />
      {form.witnessStep}
    </Screen>
  );
}

export function TopUpScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'transfers.topUp' });
  const stock = useFreshStock();
  const cart = stock.data?.units.find((unit) => unit.id === route.params?.unitId);
  if (cart) return <PickList cart={cart} units={stock.data.units} navigation={navigation} />;
  return (
    <Screen title={t('title')}>
      <NeedsConnection what={t('what')}>
        {stock.data ? <Message icon="help" title={t('noCart')} /> : <NotLoaded query={stock} />}
      </NeedsConnection>
    </Screen>
  );
}
