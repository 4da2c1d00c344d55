import { useNavigation } from '@react-navigation/native';
import { itemSearchText, itemTitle, matchArrivingPack } from '@twinlatch/rules';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/items';
import { useWrongCode } from '../../hooks/scanning';
import { dotted } from '../../utils/wording';
import { Pill, RestrictedPill, Row, Screen } from '../common';
import { Chooser } from '../scan/Chooser';

export const KIND_ICONS = {
  medicine: 'medical',
  consumable: 'bandage',
  iv_base: 'water',
  iv_additive: 'flask',
};

function ItemRow({ item, onPress }) {
  const { t } = useTranslation();
  return (
    <Row
      icon={KIND_ICONS[item.kind]}
      tone={(!item.active && 'neutral') || (item.restricted ? 'restricted' : 'action')}
      title={itemTitle(item)}
      caption={dotted(item.form || t(`catalog.kinds.${item.kind}`), item.code)}
      pills={
        <>
          <RestrictedPill item={item} />
          {!item.active && <Pill label={t('storage.inactive')} />}
        </>
      }
      onPress={onPress}
    />
  );
}

/** The props of a Chooser of the catalog's items that pass `only`. */
export function useItemChoice(only) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalog' });
  const query = useCatalog();
  const wrongCode = useWrongCode();
  const rows = useMemo(() => query.data?.filter(only), [query.data, only]);

  function resolve(text) {
    const [item] = matchArrivingPack(text, query.data ?? []).matches;
    if (!item) return { problem: wrongCode(text, 'pack') };
    return only(item) ? { choice: item } : { problem: t('notListed', { item: itemTitle(item) }) };
  }

  return { query, rows, resolve, textOf: itemSearchText, prompt: t('scan'), searchLabel: t('search') };
}

/** A screen on which to search or scan for one of those items, or to add one. */
export function ItemPicker({ only, filters, onChoose, ...screen }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'catalog' });
  const navigation = useNavigation();
  const choice = useItemChoice(only);
  const [scanning, setScanning] = useState(false);

  const add = { icon: 'add', label: t('add'), onPress: () => navigation.push('ItemForm') };
  const scan = {
    icon: scanning ? 'close' : 'scan',
    label: t(scanning ? 'stopScan' : 'scan'),
    onPress: () => setScanning(!scanning),
  };
  const noMatch = { compact: true, icon: 'search', title: t('noMatch'), action: { ...add, kind: 'soft' } };
  const bare = { icon: 'library', title: t('emptyTitle'), message: t('emptyMessage'), action: add };
  return (
    <Screen scroll={false} actions={[scan, add]} {...screen}>
      <Chooser
        {...choice}
        camera={scanning}
        filters={filters}
        renderRow={(item, choose) => <ItemRow item={item} onPress={() => choose(item)} />}
        onChoose={(item) => {
          setScanning(false);
          onChoose(item);
        }}
        empty={choice.query.data?.length ? noMatch : bare}
        noMatch={noMatch}
      />
    </Screen>
  );
}
