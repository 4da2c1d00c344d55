import { formatDay, isManager, itemTitle, typedArrival } from '@twinlatch/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/connection';
import { useLinkBarcode } from '../../hooks/items';
import { useUser } from '../../hooks/session';
import { dotted } from '../../utils/wording';
import { PackSizeSheet } from '../catalog/PackSizeSheet';
import { Choices, Notice, toast } from '../common';

const useWords = () => useTranslation(undefined, { keyPrefix: 'storage.restock' }).t;

/** Says that a scanned barcode is unknown, and lets a pharmacist link it to `item`. */
export function UnlinkedBarcode({ barcode, item, onLinked }) {
  const t = useWords();
  const online = useOnline();
  const canLink = isManager(useUser()) && online;
  const linking = useLinkBarcode(item.id);
  const [asking, setAsking] = useState(false);

  async function link(packSize) {
    await linking.mutateAsync({ barcode, pack_size: packSize });
    toast.done(t('linked'));
    onLinked(packSize);
  }

  return (
    <>
      <Notice alert tone="warning" action={canLink && { label: t('link'), onPress: () => setAsking(true) }}>
        {t('unlinked')}
      </Notice>
      {asking && (
        <PackSizeSheet
          barcode={barcode}
          item={item}
          title={t('linkTitle')}
          message={t('linkAdvice', { item: dotted(itemTitle(item), item.form) })}
          confirm={{ label: t('linkConfirm'), busy: linking.isPending }}
          onConfirm={(packSize) => link(packSize).catch(toast.failed)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** Asks which of a code's `readings` the pack bears out. */
export function WhichLot({ readings, typed, onChange }) {
  const t = useWords();
  const fieldsOf = (reading) => ({ lot: reading.lot, expiry: typedArrival(reading).expiry });
  return (
    <Choices
      label={t('whichLot')}
      hint={t('whichLotHint')}
      options={readings.map(({ lot, expiry }, value) => ({
        value,
        label: dotted(lot, expiry && formatDay(expiry)),
      }))}
      value={readings.findIndex(({ lot }) => lot === typed.lot)}
      onChange={(index) => onChange({ ...typed, ...fieldsOf(readings[index]) })}
    />
  );
}
