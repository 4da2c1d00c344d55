import { isManager, itemTitle, usableLots } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Message, NotLoaded, Screen } from '../../components/common';
import { StockPicker } from '../../components/stock/StockPicker';
import { AddCompartmentLinks } from '../../components/storage/AddCompartmentLinks';
import { useToday } from '../../hooks/clock';
import { useUser, useWard } from '../../hooks/session';
import { useShownStock } from '../../hooks/storage';
import { TransferForm } from './TransferForm';

function NowhereToGo({ from, units }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'transfers.nowhere' });
  const mayAdd = isManager(useUser());
  return (
    <>
      <Message
        compact={mayAdd}
        icon="swap-horizontal"
        title={t('title')}
        message={t(mayAdd ? 'message' : 'askPharmacist', { item: itemTitle(from.item) })}
      />
      {mayAdd && <AddCompartmentLinks units={units} itemId={from.item_id} />}
    </>
  );
}

/**
 * Moves stock out of `compartmentId`, or out of one that the user picks.
 * `stockLotId` proposes all of that lot, and `toId` what that compartment needs.
 */
export function TransferScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'transfers' });
  const { compartmentId, stockLotId, toId } = route.params ?? {};
  const today = useToday();
  const stock = useShownStock();
  const [pickedId, setPickedId] = useState(null);
  const screen = {
    title: t('title'),
    subtitle: useWard().name,
    onStepBack: pickedId ? () => setPickedId(null) : undefined,
  };

  const from = stock.data?.compartments.find(({ id }) => id === (pickedId ?? compartmentId));
  if (!from) {
    return (
      <Screen {...screen} scroll={false}>
        {stock.data ? (
          <StockPicker onChoose={({ compartment }) => setPickedId(compartment.id)} />
        ) : (
          <NotLoaded query={stock} />
        )}
      </Screen>
    );
  }
  const lots = usableLots(from.lots, today);
  const places = stock.data.compartments.filter((other) => other.item_id === from.item_id && other !== from);
  if (lots.length && places.length)
    return (
      <TransferForm
        {...screen}
        from={from}
        lots={lots}
        places={places}
        stockLotId={stockLotId}
        wantingId={toId}
      />
    );

  const waste = from.quantity > 0 && {
    label: t('noneUsable.waste'),
    kind: 'soft',
    onPress: () => navigation.replace('WasteStock', { compartmentId: from.id }),
  };
  return (
    <Screen {...screen}>
      {lots.length ? (
        <NowhereToGo from={from} units={stock.data.units} />
      ) : (
        <Message
          icon="file-tray"
          title={t('noneUsable.title')}
          message={t(waste ? 'noneUsable.blocked' : 'noneUsable.empty', from)}
          action={waste}
        />
      )}
    </Screen>
  );
}
