import { formatQuantity, itemSearchText, itemTitle, orderStage, stillDue } from '@twinlatch/rules';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmSheet, Message, Notice, Screen, toast } from '../../components/common';
import { ArrivalSheet } from '../../components/orders/ArrivalSheet';
import { DeliveryLine } from '../../components/orders/DeliveryLine';
import { STAGE_LOOKS } from '../../components/orders/orderText';
import { useDelivery } from '../../components/orders/useDelivery';
import { WhileOnline } from '../../components/orders/WhileOnline';
import { WithOrder } from '../../components/orders/WithOrder';
import { Chooser } from '../../components/scan/Chooser';
import { useSaving } from '../../components/witness/useSaving';
import { useLeave } from '../../hooks/navigation';

const lineSearchText = (line) => itemSearchText(line.item);

function ExcessSheet({ order, excesses, onConfirm, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.receive.excess' });
  return (
    <ConfirmSheet
      visible
      title={t('title')}
      cancelLabel={t('cancel')}
      confirm={{ label: t('confirm'), onPress: onConfirm }}
      onClose={onClose}
    >
      {excesses.map(({ item_id: itemId, excess }) => {
        const { item, qty } = order.lines.find((line) => line.item_id === itemId);
        return (
          <Notice key={itemId} tone="warning" title={itemTitle(item)}>
            {t('line', { total: formatQuantity(qty + excess, item), ordered: formatQuantity(qty, item) })}
          </Notice>
        );
      })}
    </ConfirmSheet>
  );
}

function Receiving({ query }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders' });
  const order = query.data;
  const leave = useLeave();
  const delivery = useDelivery(order);
  const [lastTry, setLastTry] = useState(null);
  const [acceptedLots, setAcceptedLots] = useState(null);
  const restricted = delivery.lots.some((lot) => lot.line.item.restricted);
  const rows = useMemo(
    () =>
      [true, false]
        .flatMap((due) => order.lines.filter((line) => stillDue(line) > 0 === due))
        .map((line) => ({ ...line, id: line.item_id })),
    [order.lines],
  );

  const saving = useSaving({
    onSaved(_result, { witnessed }) {
      toast.done(t(restricted && !witnessed ? 'receive.savedUnsigned' : 'receive.saved'));
      leave();
    },
    onRefused: (error) => error.code === 'more_than_ordered',
  });
  // The server judges excess, since a colleague may have booked part of this delivery meanwhile.
  function save(witnessed, accepted = acceptedLots === delivery.lots) {
    // After a lost response, a restored draft would be sent under a new client_id and booked twice.
    delivery.discardStored();
    setLastTry({ witnessed });
    setAcceptedLots(accepted ? delivery.lots : null);
    saving.save({
      path: `/orders/${order.id}/receive`,
      body: { lines: delivery.arrivals, accept_excess: accepted },
      label: t('receive.label', order),
      witnessed,
    });
  }

  const excesses = lastTry && saving.error?.code === 'more_than_ordered' && saving.error.details.lines;
  const screen = { title: t('act.receive'), subtitle: t('number', order) };
  if (order.status !== 'approved' && !delivery.lots.length) {
    const stage = orderStage(order);
    return (
      <Screen {...screen}>
        <Message {...STAGE_LOOKS[stage]} title={t(`stages.${stage}`)} message={t('receive.nothingDue')} />
      </Screen>
    );
  }
  const button = (witnessed) => ({
    grow: true,
    busy: saving.busy && lastTry.witnessed === witnessed,
    onPress: () => save(witnessed),
  });
  const footer = restricted ? (
    <>
      <ActionButton {...button(false)} kind="soft" label={t('receive.signLater')} />
      <ActionButton {...button(true)} label={t('receive.signNow')} />
    </>
  ) : (
    <ActionButton {...button(false)} icon="checkmark" label={t('receive.save')} />
  );
  return (
    <Screen
      {...screen}
      scroll={false}
      unsaved={delivery.lots.length > 0 && !delivery.isStored}
      footer={delivery.lots.length > 0 && <WhileOnline>{footer}</WhileOnline>}
    >
      {!saving.witnessStep && (
        <Chooser
          query={query}
          rows={rows}
          textOf={lineSearchText}
          prompt={t('receive.prompt')}
          searchLabel={t('receive.search')}
          resolve={delivery.resolve}
          onChoose={(lot) => !saving.busy && !excesses && delivery.edit(lot)}
          header={restricted && <Notice tone="restricted">{t('receive.countersign')}</Notice>}
          renderRow={(line, choose) => <DeliveryLine line={line} delivery={delivery} onEdit={choose} />}
          noMatch={{ compact: true, icon: 'search', title: t('receive.noMatch') }}
        />
      )}

      {delivery.editing && <ArrivalSheet delivery={delivery} />}
      {excesses && (
        <ExcessSheet
          order={order}
          excesses={excesses}
          onConfirm={() => save(lastTry.witnessed, true)}
          onClose={() => setLastTry(null)}
        />
      )}
      {saving.witnessStep}
    </Screen>
  );
}

export const ReceiveScreen = ({ route }) => (
  <WithOrder id={route.params?.id}>{(query) => <Receiving query={query} />}</WithOrder>
);
