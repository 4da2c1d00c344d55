import { isManager } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTiles, QueryList, Screen, SearchField } from '../../components/common';
import { CompartmentRow } from '../../components/stock/ItemIdentity';
import { useStockChoice } from '../../components/stock/StockPicker';
import { ArchivedUnits } from '../../components/storage/ArchivedUnits';
import { UnitCard } from '../../components/storage/UnitCard';
import { sortUnitsByType } from '../../components/storage/unitTypes';
import { useToday } from '../../hooks/clock';
import { useMatches } from '../../hooks/search';
import { useUser, useWard } from '../../hooks/session';
import { useShownStock } from '../../hooks/storage';

export function StorageScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage' });
  const manages = isManager(useUser());
  const today = useToday();
  const stock = useShownStock();
  const { rows: compartments, textOf, noMatch } = useStockChoice();
  const [typed, setTyped] = useState('');
  const matches = useMatches(compartments, textOf, typed);

  const add = manages && { icon: 'add', label: t('addUnit'), onPress: () => navigation.navigate('UnitForm') };
  const tile = (action, icon, screen) => ({
    icon,
    label: t(`actions.${action}`),
    onPress: () => navigation.navigate(screen),
  });
  const header = compartments?.length > 0 && (
    <>
      <SearchField label={t('find')} value={typed} onChange={setTyped} />
      {!typed && (
        <ActionTiles
          actions={[
            tile('restock', 'download', 'Restock'),
            tile('low', 'trending-down', 'LowStock'),
            tile('expiring', 'time', 'Expiring'),
          ]}
        />
      )}
    </>
  );
  const units = {
    rows: stock.data && sortUnitsByType(stock.data.units),
    renderRow: (unit) => (
      <UnitCard unit={unit} today={today} onPress={() => navigation.navigate('Unit', { id: unit.id })} />
    ),
    apart: true,
    empty: {
      icon: 'file-tray-stacked',
      title: t('emptyTitle'),
      message: t(manages ? 'emptyForManager' : 'emptyForNurse'),
      action: add,
    },
    footer: manages && <ArchivedUnits />,
  };
  const found = {
    rows: matches,
    renderRow: (compartment) => (
      <CompartmentRow
        compartment={compartment}
        today={today}
        onPress={() => navigation.navigate('Compartment', { id: compartment.id })}
      />
    ),
    empty: noMatch,
  };

  return (
    <Screen scroll={false} title={t('title')} subtitle={useWard().name} actions={[add]}>
      <QueryList query={stock} header={header} {...(typed ? found : units)} />
    </Screen>
  );
}
