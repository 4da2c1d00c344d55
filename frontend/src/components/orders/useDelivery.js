import {
  formatDay,
  isExpired,
  itemTitle,
  lotKey,
  matchArrivingPack,
  quantityParts,
  typedArrival,
  withScan,
} from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useCatalog } from '../../hooks/items';
import { useDeliveryDraft } from '../../hooks/orders';
import { useWrongCode } from '../../hooks/scanning';

/** `quantity` as it would be typed with this pack in hand. */
export function typedAs(quantity, item, packSize) {
  const boxes = packSize > 1 ? Math.floor(quantity / packSize) : 0;
  const loose = quantity - boxes * packSize;
  return {
    packSize,
    boxes: boxes ? String(boxes) : '',
    loose: loose ? quantityParts(loose, item).amount : '',
  };
}

/**
 * A delivery that is being checked in. Each of its `lots` is `{ line, typed, placeId, arrival }`, and `editing`
 * is the one in hand, with the lot that it `replaces` if it was already there. `resolve` is for a Chooser.
 * `lots` are also stored as a draft, so that they survive a restart or a change of user.
 */
export function useDelivery(order) {
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useCatalog().data ?? [];
  const wrongCode = useWrongCode();
  const stored = useDeliveryDraft(order.id);
  const [lots, setLots] = useState(stored.draft ?? []);
  const [editing, setEditing] = useState(null);
  const [unfinished, setUnfinished] = useState({});

  /** Another pack of a lot that is already in the delivery adds to it. */
  function lotFor(line, pack) {
    const same = lots.find(
      ({ arrival }) =>
        arrival.item_id === line.item_id &&
        lotKey(arrival.lot ?? '') === lotKey(pack.lot ?? '') &&
        arrival.expiry === (pack.expiry ?? null),
    );
    const typed = {
      ...typedArrival(pack),
      ...typedAs((same?.arrival.qty ?? 0) + pack.packSize, line.item, pack.packSize),
    };
    return { ...same, line, typed, replaces: same, scannedAgain: Boolean(same), readings: pack.readings };
  }

  /** With a lot in hand, a scan can only fill in its label: the second code of a two-code pack does. */
  function fillIn(text) {
    const { lot, expiry, readings, secondCode, matches } = matchArrivingPack(text, [editing.line], { today });
    if (!secondCode && !matches.length) return;
    setEditing({ ...editing, readings, typed: withScan({ ...editing.typed, lot: '' }, { lot, expiry }) });
  }

  function resolve(text) {
    if (editing) {
      // The camera runs on behind the sheet, and must not overwrite a lot with whichever pack it sees next.
      if (!editing.typed.lot) fillIn(text);
      return {};
    }
    const pack = matchArrivingPack(text, order.lines, { today });
    if (isExpired(pack, today))
      return { problem: t('orders.receive.expiredPack', { day: formatDay(pack.expiry) }) };
    if (pack.matches.length) return { choice: lotFor(pack.matches[0], pack) };
    if (pack.secondCode) return { problem: t('scan.secondCode') };
    const [item] = matchArrivingPack(text, catalog).matches;
    return {
      problem: item ? t('orders.receive.notOnOrder', { item: itemTitle(item) }) : wrongCode(text, 'pack'),
    };
  }

  /** What was typed into a sheet that is dismissed is there again when its line is tapped. */
  function close(typed) {
    setUnfinished({ ...unfinished, [editing.line.item_id]: typed });
    setEditing(null);
  }

  function finish(kept) {
    const nextLots = [...lots.filter((lot) => lot !== editing.replaces), ...kept];
    setLots(nextLots);
    stored.change(() => (nextLots.length ? nextLots : null));
    close();
  }

  return {
    lots,
    arrivals: lots.map((lot) => lot.arrival),
    isStored: Boolean(stored.draft) && !stored.unkept,
    discardStored: stored.discard,
    editing,
    edit: setEditing,
    newLot: (line) => ({ line, typed: unfinished[line.item_id] ?? typedArrival(), byHand: true }),
    dismiss: () => close(editing.byHand ? editing.typed : undefined),
    resolve,
    fillIn,
    keep: (arrival) =>
      finish([{ line: editing.line, typed: editing.typed, placeId: arrival.compartment_id, arrival }]),
    drop: () => finish([]),
  };
}
