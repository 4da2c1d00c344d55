import { isLot, itemTitle, readArrival, typedArrival, withScan } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/clock';
import { useWrongCode } from '../../hooks/scanning';
import { usePackReader } from './usePackReader';

/** What has been scanned and typed of one lot going into a compartment. */
export function useRestockForm({ item, label }, firstScan = {}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'storage.restock' });
  const readPack = usePackReader();
  const wrongCode = useWrongCode();
  const [typed, setTyped] = useState(() => typedArrival(firstScan));
  const [scan, setScan] = useState(firstScan);
  const [edited, setEdited] = useState(false);
  const [scanning, setScanning] = useState(!firstScan.lot && !firstScan.readings);

  function change(next) {
    setTyped(next);
    setEdited(true);
    setScanning(false);
  }

  function onScan(text) {
    const pack = readPack(text);
    if (!pack) return wrongCode(text, 'pack');
    if (pack.item && pack.item.id !== item.id)
      return t('otherItem', { scanned: itemTitle(pack.item), label, item: itemTitle(item) });
    // A scanner that types may have put the whole code in the lot field.
    const kept = typed.lot === text ? { ...typed, lot: '' } : typed;
    if (pack.lot && kept.lot.trim() && !isLot(kept, pack.lot))
      return t('otherLot', { scanned: pack.lot, lot: kept.lot });
    setTyped(withScan(kept, pack));
    if (!pack.secondCode) setScan(pack);
    if (pack.lot || pack.readings) setScanning(false);
    return null;
  }

  function onLinked(packSize) {
    setScan({ ...scan, unlinked: null });
    setTyped(withScan(typed, { packSize }));
  }

  const { value } = readArrival(typed, item, useToday());
  return { typed, value, scan, edited, scanning, setScanning, change, onScan, onLinked };
}
