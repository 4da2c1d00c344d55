import { formatQuantity, isLot, isManager } from '@twinlatch/rules';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session';
import { dotted } from '../../utils/wording';
import { Choices, Notice } from '../common';
import { ItemHeading, placeName } from '../stock/ItemIdentity';

const useWords = () => useTranslation(undefined, { keyPrefix: 'storage.restock' }).t;

/** The item that is coming in, and which of the `places` that hold it gets it. */
export function Destination({ places, chosenId, onChoose, showErrors }) {
  const t = useWords();
  const [{ item }] = places;
  const chosen = places.find(({ id }) => id === chosenId);
  const holds =
    chosen && t('holds', { label: chosen.label, quantity: formatQuantity(chosen.quantity, item) });
  return (
    <>
      <ItemHeading item={item} caption={dotted(item.form, holds)} />
      {places.length > 1 && (
        <Choices
          label={t('into')}
          options={places.map((place) => ({ value: place.id, label: placeName(place) }))}
          value={chosenId}
          onChange={onChoose}
          error={showErrors && !chosen && t('choosePlace')}
        />
      )}
      {!item.active && <Notice tone="warning">{t('inactive')}</Notice>}
    </>
  );
}

/** What to know before an `arrival` is saved. It `conflicts` if its lot is on record with another expiry. */
export function ArrivalNotes({ places, chosenId, arrival, conflicts }) {
  const t = useWords();
  const context = isManager(useUser()) ? 'manager' : undefined;
  const chosen = places.find(({ id }) => id === chosenId);
  if (!chosen || !arrival) return null;

  const { item, max_level: max } = chosen;
  const total = chosen.quantity + arrival.quantity;
  const held = places.some(({ lots }) => lots.some((lot) => lot.held && isLot(lot, arrival.lot ?? '')));
  return (
    <>
      {conflicts && <Notice tone="warning">{t('wrongRecord', { context })}</Notice>}
      {held && <Notice tone="danger">{t('held')}</Notice>}
      {total > max && (
        <Notice>
          {t('overMax', { total: formatQuantity(total, item), max: formatQuantity(max, item) })}
        </Notice>
      )}
    </>
  );
}
