import { formatQuantity, itemTitle, lotsToSpare, quantityParts, totalQuantity } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices, Facts, NeedsConnection, Notice, Panel, ReasonField, Screen } from '../../components/common';
import { ItemHeading, placeName } from '../../components/stock/ItemIdentity';
import { LotAmount } from '../../components/transfers/LotAmount';
import { useTransferForm } from '../../components/transfers/useTransferForm';
import { SaveButton } from '../../components/witness/SaveButton';
import { useToday } from '../../hooks/clock';
import { dotted } from '../../utils/wording';

function Outcome({ from, to, moved }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'transfers' });
  const { item } = from;
  const change = (compartment, delta) => [
    placeName(compartment),
    t('change', {
      before: quantityParts(compartment.quantity, item).amount,
      after: formatQuantity(compartment.quantity + delta, item),
    }),
  ];
  return (
    <>
      <Facts facts={[change(from, -moved), change(to, moved)]} />
      {to.quantity + moved > to.max_level && (
        <Notice tone="warning">
          {t('overMax', { label: to.label, max: formatQuantity(to.max_level, item) })}
        </Notice>
      )}
    </>
  );
}

/** `lots` are the usable ones in `from`, and `places` the other compartments of its item. */
export function TransferForm({ from, lots, places, stockLotId, wantingId, ...screen }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'transfers' });
  const { item } = from;
  const today = useToday();
  const [proposed] = useState(() => {
    const wanting = places.find((place) => place.id === wantingId);
    return wanting ? lotsToSpare(from, wanting, today) : lots.filter((lot) => lot.id === stockLotId);
  });
  const [toId, setToId] = useState(wantingId);
  const [reason, setReason] = useState('');
  const to = places.length === 1 ? places[0] : places.find((place) => place.id === toId);
  const form = useTransferForm(
    lots.map((lot) => ({
      key: lot.id,
      item,
      lot,
      to,
      quantity: proposed.find(({ id }) => id === lot.id)?.quantity ?? 0,
    })),
    { reason, label: t('label', { item: itemTitle(item) }), done: to && t('done', { place: placeName(to) }) },
  );
  const moved = totalQuantity(form.moves);
  const left = from.quantity - totalQuantity(lots);

  return (
    <Screen {...screen} unsaved={form.unsaved} footer={<SaveButton {...form.button} />}>
      <NeedsConnection what={t('what')}>
        <Panel>
          <ItemHeading item={item} caption={dotted(item.form, t('from', { place: placeName(from) }))} />
          {form.moves.map((move) => (
            <LotAmount
              key={move.key}
              move={move}
              caption={t('there', { quantity: formatQuantity(move.lot.quantity, item) })}
            />
          ))}
          {left > 0 && <Notice>{t('unusable', { quantity: formatQuantity(left, item) })}</Notice>}
        </Panel>
        <Panel>
          <Choices
            label={t('to')}
            options={places.map((place) => ({ value: place.id, label: placeName(place) }))}
            value={to?.id}
            onChange={setToId}
          />
          <ReasonField
            optional
            label={t('reason')}
            reasons={t('reasons', { returnObjects: true })}
            value={reason}
            onChange={setReason}
          />
        </Panel>
        {to && moved > 0 && !form.moves.some((move) => move.wrong) && (
          <Outcome from={from} to={to} moved={moved} />
        )}
      </NeedsConnection>
      {form.witnessStep}
    </Screen>
  );
}
