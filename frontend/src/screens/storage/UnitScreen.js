import { isDue, isLow, isManager } from '@twinlatch/rules';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Choices, QueryList, Screen, SearchField } from '../../components/common';
import { compartmentSearchText } from '../../components/stock/StockPicker';
import { CompartmentCard } from '../../components/storage/CompartmentCard';
import { UnitActions } from '../../components/storage/UnitActions';
import { LockWords } from '../../components/storage/UnitLock';
import { WithUnit } from '../../components/storage/WithUnit';
import { useToday } from '../../hooks/clock';
import { useMatches } from '../../hooks/search';
import { useUser } from '../../hooks/session';

const FILTERS = {
  all: () => true,
  low: isLow,
  expiring: ({ lots }, today) => lots.some((lot) => isDue(lot, today)),
  restricted: ({ item }) => item.restricted,
};
const FEWEST_TO_SEARCH = 8;

const Card = memo(function Card({ navigation, ...card }) {
  return (
    <CompartmentCard {...card} onPress={() => navigation.push('Compartment', { id: card.compartment.id })} />
  );
});

function UnitDetail({ unit, query, navigation }) {
  const { t } = useTranslation();
  const manages = isManager(useUser());
  const today = useToday();
  const [filter, setFilter] = useState('all');
  const [typed, setTyped] = useState('');
  const matches = useMatches(unit.compartments, compartmentSearchText, typed);
  const rows = useMemo(() => matches.filter((row) => FILTERS[filter](row, today)), [matches, filter, today]);
  const count = unit.compartments.length;

  const forManagers = (icon, label, ...to) =>
    manages && { icon, label: t(label), onPress: () => navigation.push(...to) };
  const add = forManagers('add', 'storage.unit.add', 'CompartmentForm', { unitId: unit.id });
  const edit = forManagers('create-outline', 'storage.unit.edit', 'UnitForm', { id: unit.id });
  const upload = forManagers('cloud-upload-outline', 'storage.unit.import', 'Import', { kind: 'stock' });

  function showAll() {
    setFilter('all');
    setTyped('');
  }

  const header = count > 0 && (
    <>
      {!typed && <UnitActions unit={unit} today={today} />}
      {count >= FEWEST_TO_SEARCH && (
        <SearchField label={t('scan.stock.search')} value={typed} onChange={setTyped} />
      )}
      <Choices
        unlabelled
        label={t('storage.unit.show')}
        options={Object.keys(FILTERS).map((value) => ({ value, label: t(`storage.unit.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const noMatch = {
    compact: true,
    icon: typed ? 'search' : 'checkmark',
    title: t(`storage.unit.none.${typed ? 'all' : filter}`),
    action: { kind: 'soft', label: t('storage.unit.showAll'), onPress: showAll },
  };
  const bare = {
    icon: 'grid',
    title: t('storage.unit.emptyTitle'),
    message: t(manages ? 'storage.unit.emptyForManager' : 'storage.unit.emptyForNurse'),
    action: add,
  };
  const subtitle = (
    <>
      {`${t('storage.compartments', { count })} · `}
      <LockWords unit={unit} />
    </>
  );

  return (
    <Screen scroll={false} title={unit.name} subtitle={subtitle} actions={[add, edit]}>
      <QueryList
        apart
        query={query}
        rows={rows}
        header={header}
        empty={count ? noMatch : bare}
        footer={!count && upload && <ActionButton kind="plain" {...upload} />}
        renderRow={(compartment) => <Card compartment={compartment} today={today} navigation={navigation} />}
      />
    </Screen>
  );
}

export const UnitScreen = ({ route, navigation }) => (
  <WithUnit id={route.params?.id}>
    {(unit, query) => <UnitDetail unit={unit} query={query} navigation={navigation} />}
  </WithUnit>
);
