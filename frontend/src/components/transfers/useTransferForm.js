import { formatQuantity, quantityParts, readQuantity } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeave } from '../../hooks/navigation';
import { useWard } from '../../hooks/session';
import { useStock } from '../../hooks/stock';
import { toast } from '../common';
import { useSaving } from '../witness/useSaving';

/**
 * The amounts of one transfer, and its saving. `offers` are `{ key, item, lot, to, quantity }`, where the quantity
 * is a proposal. Gives them as `moves`, with what was typed and the `field` props to change it, and a SaveButton's props.
 * `label` names the transfer, and `done` is said once it is saved.
 */
export function useTransferForm(offers, { reason, label, done }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'transfers' });
  const ward = useWard();
  const leave = useLeave();
  const lots = useStock().data.compartments.flatMap((compartment) => compartment.lots);
  const [typed, setTyped] = useState({});
  const saving = useSaving({
    onSaved() {
      toast.done(done);
      leave();
    },
  });

  const moves = offers.map((offer) => {
    const { key, item } = offer;
    const value = typed[key] ?? quantityParts(offer.quantity, item).amount;
    const { value: quantity = 0, problem } = readQuantity(value || '0', item);
    const there = lots.find((lot) => lot.id === offer.lot.id)?.quantity ?? 0;
    const error = quantity > there ? t('onlyThere', { quantity: formatQuantity(there, item) }) : undefined;
    const onChange = (text) => setTyped((all) => ({ ...all, [key]: text }));
    return {
      ...offer,
      quantity,
      wrong: Boolean(problem || error),
      field: { item, value, error, onChange, allowZero: true },
    };
  });
  const made = moves.filter((move) => move.quantity > 0);
  const witnessed = made.some((move) => move.item.restricted);

  function save() {
    if (moves.some((move) => move.wrong)) return toast.failed(t('checkAmounts'));
    if (!made.length) return toast.note(t('nothingChosen'));
    if (made.some((move) => !move.to)) return toast.note(t('choosePlace'));
    const lines = made.map(({ lot, to, quantity }) => ({
      stock_lot_id: lot.id,
      to_compartment_id: to.id,
      quantity,
    }));
    return saving.save({ path: '/transfers', body: { ward_id: ward.id, lines, reason }, label, witnessed });
  }

  return {
    moves,
    unsaved: Object.keys(typed).length > 0,
    button: { label: t('move'), witnessed, busy: saving.busy, onPress: save },
    witnessStep: saving.witnessStep,
  };
}
