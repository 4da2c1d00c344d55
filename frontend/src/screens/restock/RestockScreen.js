import { itemTitle } from '@twinlatch/rules';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '../../components/common';
import { usePackReader } from '../../components/restock/usePackReader';
import { Chooser } from '../../components/scan/Chooser';
import { useStockChoice } from '../../components/stock/StockPicker';
import { useWard } from '../../hooks/session';
import { RestockDone } from './RestockDone';
import { RestockForm } from './RestockForm';

/** Pack or compartment, then lot and quantity, then the result. A `compartmentId` skips the first step. */
export function RestockScreen({ route }) {
  const { t } = useTranslation();
  const ward = useWard();
  const { compartmentId, unitId, found } = route.params ?? {};
  const inUnit = useCallback((compartment) => !unitId || compartment.unit_id === unitId, [unitId]);
  const choice = useStockChoice({ only: inUnit, expiredIsFine: true });
  const readPack = usePackReader();

  const [pick, setPick] = useState(compartmentId ? { places: [{ id: compartmentId }], given: true } : null);
  // A scan that gave a lot but named no item, kept for whichever item is chosen next.
  const [orphan, setOrphan] = useState(null);
  const [result, setResult] = useState(null);
  const stocked = choice.query.data?.compartments ?? [];
  const places =
    pick?.places.flatMap(({ id }) => stocked.find((compartment) => compartment.id === id) ?? []) ?? [];

  function resolve(text) {
    const pack = readPack(text);
    if (!pack || (pack.unlinked && !pack.gtin)) return choice.resolve(text);
    if (!pack.item) {
      setOrphan(orphan && orphan.secondCode !== pack.secondCode ? { ...orphan, ...pack } : pack);
      return {};
    }
    if (!pack.compartments.length) return { problem: t('scan.notStocked', { item: itemTitle(pack.item) }) };
    const near = pack.compartments.filter(inUnit);
    const otherHalf = !pack.lot && !orphan?.unlinked && orphan;
    return { choice: { places: near.length ? near : pack.compartments, scan: { ...otherHalf, ...pack } } };
  }

  function choose(chosen) {
    setPick({ scan: orphan ?? undefined, ...chosen });
    setOrphan(null);
  }

  function startOver() {
    setResult(null);
    setPick(null);
  }

  if (result) return <RestockDone {...result} onMore={startOver} />;
  if (places.length) {
    return (
      <RestockForm
        places={places}
        scan={pick.scan}
        found={Boolean(found)}
        onBack={pick.given ? undefined : startOver}
        onSaved={setResult}
      />
    );
  }
  const header = orphan && (
    <Notice alert tone="warning" action={{ label: t('common.clear'), onPress: () => setOrphan(null) }}>
      {t(orphan.unlinked ? 'storage.restock.unknownChoose' : 'scan.secondCode')}
    </Notice>
  );
  const place = (unitId && choice.rows?.[0]?.unit_name) || ward.name;
  return (
    <Screen
      scroll={false}
      title={t('storage.restock.chooseTitle')}
      subtitle={t('storage.restock.subtitle', { place })}
    >
      <Chooser {...choice} header={header} resolve={resolve} onChoose={choose} />
    </Screen>
  );
}
