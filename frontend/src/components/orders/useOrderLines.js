import { quantityParts, readQuantity } from '@twinlatch/rules';
import { useState } from 'react';

/**
 * The lines of an order that is being written. `start` holds those it begins with, each with an `item` and a
 * `startQty`. It may change underneath: a line that the user has touched keeps their figure, and stays.
 */
export function useOrderLines(start = []) {
  const [touched, setTouched] = useState({});
  const started = new Set(start.map((line) => line.item.id));
  const added = Object.values(touched).filter((line) => !started.has(line.item.id));

  const lines = [...start, ...added].map((line) => {
    const { item, startQty } = line;
    const text = touched[item.id]?.text ?? quantityParts(startQty, item).amount;
    return { ...line, id: item.id, text, value: readQuantity(text, item).value };
  });
  const type = ({ item, startQty }, text) =>
    setTouched((all) => ({ ...all, [item.id]: { item, startQty, text } }));

  return {
    lines,
    type,
    add: (item, startQty) => type({ item, startQty }, quantityParts(startQty, item).amount),
    reset: () => setTouched({}),
    changed: lines.some((line) => line.value !== (started.has(line.id) ? line.startQty : 0)),
    unreadable: lines.find((line) => line.value === undefined),
    wanted: lines.filter((line) => line.value).map((line) => ({ item_id: line.id, qty: line.value })),
  };
}
