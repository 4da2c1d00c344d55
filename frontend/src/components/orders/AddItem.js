import { itemTitle, levelsOf } from '@twinlatch/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { usePlacesOf, useWardLevels } from '../../hooks/orders';
import { useStock } from '../../hooks/stock';
import { dotted } from '../../utils/wording';
import { useItemChoice } from '../catalog/ItemPicker';
import { Header, Overlay, Page, RestrictedPill, Row, toast } from '../common';
import { Chooser } from '../scan/Chooser';
import { levelsText } from './orderText';

function StockedItemRow({ item, onPress }) {
  const { t } = useTranslation();
  const caption = dotted(item.form, levelsText(t, useWardLevels(item.id), item));
  return (
    <Row title={itemTitle(item)} caption={caption} pills={<RestrictedPill item={item} />} onPress={onPress} />
  );
}

const isActive = (item) => item.active;

function OrderableItems({ onChoose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.add' });
  const { rows: active, ...choice } = useItemChoice(isActive);
  const compartments = useStock().data?.compartments;
  const rows = useMemo(() => {
    const stocked = new Set(compartments?.map((compartment) => compartment.item_id));
    return active && [true, false].flatMap((here) => active.filter((item) => stocked.has(item.id) === here));
  }, [active, compartments]);
  const nothing = { compact: true, icon: 'search', title: t('noMatchTitle'), message: t('noMatchMessage') };
  return (
    <Chooser
      {...choice}
      camera={false}
      rows={rows}
      renderRow={(item, choose) => <StockedItemRow item={item} onPress={() => choose(item)} />}
      onChoose={onChoose}
      empty={nothing}
      noMatch={nothing}
    />
  );
}

/** Adds a catalog item to `draft` (from `useOrderLines`), with enough to fill its compartments. The ward's own come first. */
export function AddItem({ draft, visible, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'orders.add' });
  const placesOf = usePlacesOf();
  const today = useToday();

  function add(item) {
    const { max_level: max, usable } = levelsOf(placesOf(item.id) ?? [], today);
    const present = draft.wanted.some((line) => line.item_id === item.id);
    if (!present) draft.add(item, Math.max(max - usable, 1));
    toast.note(t(present ? 'already' : 'added', { item: itemTitle(item) }));
    onClose();
  }
  return (
    <Overlay visible={visible} label={t('title')} onClose={onClose}>
      <Page scroll={false} top={<Header title={t('title')} onBack={onClose} />}>
        <OrderableItems onChoose={add} />
      </Page>
    </Overlay>
  );
}
