import { isLot, itemSearchText, searchText, usableQuantity } from '@twinlatch/rules';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useStockReader } from '../../hooks/scanning';
import { useStock } from '../../hooks/stock';
import { Chooser } from '../scan/Chooser';
import { CompartmentRow } from './ItemIdentity';

const SECOND_CODE_MS = 15_000;

export const compartmentSearchText = ({ item, label }) => `${itemSearchText(item)} ${searchText(label)}`;

/** Medicines before consumables, each by name. */
function byName(compartments) {
  const keyed = compartments.map((compartment) => ({
    compartment,
    key: `${Number(compartment.item.kind === 'consumable')}${searchText(compartment.item.name)}`,
  }));
  return keyed.sort((a, b) => (a.key > b.key) - (a.key < b.key)).map(({ compartment }) => compartment);
}

/** Where a scanned pack can have come from: the compartments that hold its lot, or else any of its stock. */
function likelyPlaces(compartments, lot, today) {
  const holdsLot = (compartment) => lot && compartment.lots.some((candidate) => isLot(candidate, lot));
  const hasStock = (compartment) => usableQuantity(compartment.lots, today) > 0;
  return (
    [holdsLot, hasStock].map((fits) => compartments.filter(fits)).find((fitting) => fitting.length) ??
    compartments
  );
}

/**
 * The props of a Chooser of the ward's compartments, or `only` some (a function that does not change between renders).
 * A choice is `{ compartment, places, lot?, expiry? }`: `places` are all that a scanned pack can have come from.
 */
export function useStockChoice({ only, expiredIsFine } = {}) {
  const { t } = useTranslation();
  const query = useStock();
  const today = useToday();
  const readStock = useStockReader({ expiredIsFine });
  const rows = useMemo(
    () => query.data && byName(query.data.compartments.filter(only ?? Boolean)),
    [query.data, only],
  );
  const firstHalf = useRef(null);

  function resolve(text) {
    const { compartments, problem, secondCode, ...scanned } = readStock(text);
    const earlier = Date.now() - firstHalf.current?.at < SECOND_CODE_MS ? firstHalf.current : {};
    firstHalf.current = secondCode && { ...secondCode, at: Date.now() };
    if (problem) return { problem };

    const { lot, expiry } = scanned.lot ? scanned : { ...scanned, ...earlier };
    const places = likelyPlaces(compartments.filter(only ?? Boolean), lot, today);
    return places.length
      ? { choice: { compartment: places[0], places, lot, expiry } }
      : { problem: t('scan.stock.notForThis') };
  }

  return {
    query,
    rows,
    resolve,
    textOf: compartmentSearchText,
    prompt: t('scan.stock.prompt'),
    searchLabel: t('scan.stock.search'),
    renderRow: (compartment, choose) => (
      <CompartmentRow
        compartment={compartment}
        today={today}
        onPress={() => choose({ compartment, places: [compartment] })}
      />
    ),
    empty: {
      compact: true,
      icon: 'file-tray',
      title: t('scan.stock.emptyTitle'),
      message: t('scan.stock.emptyMessage'),
    },
    noMatch: {
      compact: true,
      icon: 'search',
      title: t('scan.stock.noMatchTitle'),
      message: t('scan.stock.noMatchMessage'),
    },
  };
}

/** A screen's body (`scroll={false}`) that calls `onChoose` with a choice. */
export const StockPicker = ({ only, expiredIsFine, ...props }) => (
  <Chooser {...useStockChoice({ only, expiredIsFine })} {...props} />
);
