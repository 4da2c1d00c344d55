import { itemTitle } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStockReader } from '../../hooks/scanning';
import { Sheet, toast } from '../common';
import { Scanner } from '../scan/Scanner';

/** Checks the pack in hand against an item that was chosen by search, or reads the lot of a pack with two codes. */
export function PackCheck({ item, onLot, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'dispense.packCheck' });
  const [typed, setTyped] = useState('');
  const readStock = useStockReader();

  function onScan(text) {
    setTyped('');
    const { compartments, lot, secondCode, problem } = readStock(text);
    if (secondCode) return onLot(secondCode.lot);
    if (problem) return problem;
    const [scanned] = compartments;
    if (scanned.item_id !== item.id)
      return t('otherItem', { scanned: itemTitle(scanned.item), wanted: itemTitle(item) });
    toast.note(t('matches', { item: itemTitle(item) }));
    return onLot(lot);
  }

  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <Scanner
        prompt={t('prompt')}
        onScan={onScan}
        search={{ label: t('typed'), value: typed, onChange: setTyped }}
      />
    </Sheet>
  );
}
