import { isLow } from '@twinlatch/rules';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices, QueryList, Screen, SearchField } from '../../components/common';
import { ConsumableCard } from '../../components/consumables/ConsumableCard';
import { compartmentSearchText } from '../../components/stock/StockPicker';
import { useToday } from '../../hooks/clock';
import { useMatches } from '../../hooks/search';
import { useWard } from '../../hooks/session';
import { useShownStock } from '../../hooks/storage';
import { dotted } from '../../utils/wording';

/** Every consumable on the ward, or those in `unitId`. They keep their shelf order, so no card moves under a thumb. */
export function ConsumablesScreen({ route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'consumables' });
  const unitId = route.params?.unitId;
  const ward = useWard();
  const today = useToday();
  const stock = useShownStock();
  const [typed, setTyped] = useState('');
  const [onlyLow, setOnlyLow] = useState(false);

  const all = useMemo(
    () =>
      stock.data?.compartments.filter(
        (one) => one.item.kind === 'consumable' && (!unitId || one.unit_id === unitId),
      ) ?? [],
    [stock.data, unitId],
  );
  const spread = all.some((compartment) => compartment.unit_id !== all[0].unit_id);
  const low = all.filter((compartment) => isLow(compartment, today));
  const rows = useMatches(all, compartmentSearchText, typed).filter(
    (compartment) => !onlyLow || low.includes(compartment),
  );
  const filters = [
    { value: false, label: t('all') },
    { value: true, label: t('low', { number: low.length }) },
  ];
  const [why, icon] =
    (!all.length && ['none', 'bandage']) || (typed ? ['noMatch', 'search'] : ['noneLow', 'checkmark']);

  return (
    <Screen scroll={false} title={t('title')} subtitle={(unitId && all[0]?.unit_name) || ward.name}>
      <QueryList
        apart
        query={stock}
        rows={rows}
        renderRow={(compartment) => (
          <ConsumableCard
            compartment={compartment}
            about={dotted(compartment.item.form, spread && compartment.unit_name)}
            today={today}
          />
        )}
        header={
          all.length > 0 && (
            <>
              <SearchField label={t('search')} value={typed} onChange={setTyped} />
              <Choices unlabelled label={t('show')} options={filters} value={onlyLow} onChange={setOnlyLow} />
            </>
          )
        }
        empty={{ icon, title: t(`${why}.title`), message: t(`${why}.message`) }}
      />
    </Screen>
  );
}
