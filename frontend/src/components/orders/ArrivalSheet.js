import {
  arrivingFor,
  attempt,
  checkIncomingLot,
  checkNotExpired,
  daysBetween,
  formatQuantity,
  isLot,
  isShortDated,
  itemTitle,
  likeliestPlace,
  readArrival,
  readDay,
} from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { usePlacesOf } from '../../hooks/orders';
import { useStock } from '../../hooks/stock';
import { dotted } from '../../utils/wording';
import { ActionButton, Choices, Notice, NotLoaded, Sheet, toast } from '../common';
import { ArrivalFields } from '../restock/ArrivalFields';
import { WhichLot } from '../restock/ScanAdvice';
import { ItemHeading, placeName } from '../stock/ItemIdentity';
import { AddCompartmentLinks } from '../storage/AddCompartmentLinks';
import { typedAs } from './useDelivery';

function PlaceChoice({ places, place, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.receive' });
  const stock = useStock();
  if (!places) return <NotLoaded compact query={stock} />;
  const options = places.map((option) => ({ value: option.id, label: placeName(option) }));
  return (
    places.length > 1 && <Choices label={t('into')} options={options} value={place.id} onChange={onChange} />
  );
}

/** The lot in hand, from `useDelivery`. */
export function ArrivalSheet({ delivery }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.receive' });
  const { editing } = delivery;
  const { line, typed, replaces } = editing;
  const { item } = line;
  const today = useToday();
  const places = usePlacesOf()(item.id);
  const units = useStock().data?.units ?? [];
  const [tried, setTried] = useState(false);

  const place = places?.find(({ id }) => id === editing.placeId) ?? likeliestPlace(units, item.id);
  const others = delivery.arrivals.filter(
    (arrival) => arrival.item_id === item.id && arrival !== replaces?.arrival,
  );
  const due = Math.max(line.qty - line.received_qty - arrivingFor(line, others), 0);
  const known = [...(places ?? []).flatMap((other) => other.lots), ...others].find((lot) =>
    isLot(lot, typed.lot),
  );
  const { value, total } = readArrival(typed, item, today);
  const expiry = readDay(typed.expiry, { today }).value;
  const { refusal } = attempt(() => {
    if (!value) return;
    checkNotExpired(value, today);
    checkIncomingLot(item, value, known);
  });

  if (places?.length === 0) {
    return (
      <Sheet visible title={t('noCompartmentTitle')} onClose={delivery.dismiss}>
        <Notice tone="warning">{t('noCompartment', { item: itemTitle(item) })}</Notice>
        <AddCompartmentLinks units={units} itemId={item.id} onLeave={delivery.dismiss} />
      </Sheet>
    );
  }

  const type = (next) => delivery.edit({ ...editing, typed: next });
  function keep() {
    setTried(true);
    if (!value || refusal) return toast.failed(refusal ?? t('incomplete'));
    const { quantity: qty, ...label } = value;
    return delivery.keep({ item_id: item.id, compartment_id: place.id, qty, ...label });
  }
  const footer = (
    <>
      {replaces && !editing.scannedAgain && (
        <ActionButton grow kind="soft" label={t('remove')} onPress={delivery.drop} />
      )}
      <ActionButton grow label={t(replaces ? 'update' : 'keep')} disabled={!place} onPress={keep} />
    </>
  );
  return (
    <Sheet visible title={t('lotTitle')} onClose={delivery.dismiss} footer={footer}>
      <ItemHeading
        item={item}
        caption={dotted(
          item.form,
          t('due', { quantity: formatQuantity(due, item) }),
          places?.length === 1 && placeName(place),
        )}
      />
      {editing.scannedAgain && (
        <Notice tone="action">{t('again', { quantity: formatQuantity(replaces.arrival.qty, item) })}</Notice>
      )}
      <PlaceChoice
        places={places}
        place={place}
        onChange={(placeId) => delivery.edit({ ...editing, placeId })}
      />
      {editing.readings && <WhichLot readings={editing.readings} typed={typed} onChange={type} />}
      <ArrivalFields
        item={item}
        barcodes={line.barcodes}
        value={typed}
        onChange={type}
        onScan={delivery.fillIn}
        showErrors={tried}
        errors={refusal?.fields}
      />
      {/* Restricted stock is counted in, never taken on trust. */}
      {!item.restricted && (total.quantity ?? 0) < due && (
        <ActionButton
          kind="plain"
          label={t('allCame', { quantity: formatQuantity(due, item) })}
          onPress={() => type({ ...typed, ...typedAs(due, item, typed.packSize) })}
        />
      )}
      {known?.held && (
        <Notice alert tone="danger">
          {t('held')}
        </Notice>
      )}
      {expiry >= today && isShortDated({ expiry }, today) && (
        <Notice alert tone="warning" icon="time">
          {t('shortDated', { count: daysBetween(today, expiry) })}
        </Notice>
      )}
      {total.quantity > due && (
        <Notice alert tone="warning">
          {t('over', { quantity: formatQuantity(total.quantity - due, item) })}
        </Notice>
      )}
    </Sheet>
  );
}
